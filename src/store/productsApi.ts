import type { StoreProduct } from '../device/billing';
import type { UserServices } from '../services/userServices';
import { runQuery, serverApi } from './serverApi';

/** The app store's products. Prices differ by buyer, so they are never kept on the phone. */
export const { useListProductsQuery } = serverApi.injectEndpoints({
  endpoints: (builder) => ({
    listProducts: builder.query<StoreProduct[], void>({
      queryFn: (_argument, context) => {
        const { billing } = (context.extra as UserServices).device;
        return runQuery(context, async () => (billing ? billing.getProducts() : []));
      },
    }),
  }),
});
