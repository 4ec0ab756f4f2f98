import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DashedButton } from '../../components/DashedButton';
import { FormTextField } from '../../components/FormTextField';
import type { AccessFormValues } from '../../domain/validation';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { AccessTypeControls } from './AccessTypeControls';

const NAME_INPUT_PROPS = {
  icon: 'account-outline',
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

interface AccessFieldsProps {
  /** Focuses the plate or the name, whichever is required. */
  autoFocus?: boolean;
  /** Drawn under the required field. */
  suggestions?: ReactNode;
  /** Drawn beside the button that reveals the document and the note. */
  photoField?: ReactNode;
  /** Called after the plate or the name has changed. */
  onVisitorChange?: () => void;
}

/** The fields of `accessSchema`. Render it under react-hook-form's `FormProvider`. */
export function AccessFields({
  autoFocus,
  suggestions,
  photoField,
  onVisitorChange,
}: AccessFieldsProps) {
  const { t } = useTranslation('access');
  const styles = useStyles();
  const { control, setFocus } = useFormContext<AccessFormValues>();
  const [subject, docId, note] = useWatch({ control, name: ['subject', 'docId', 'note'] });
  const [isDetailsOpen, setIsDetailsOpen] = useState(false);
  const hasDetails = docId !== '' || note !== '';
  const isDetailsShown = isDetailsOpen || hasDetails;

  const getNextKeyProps = (nextName: keyof AccessFormValues) =>
    ({
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextName),
    }) as const;

  return (
    <>
      <AccessTypeControls />
      {subject === 'vehicle' ? (
        <FormTextField
          key="plate"
          control={control}
          name="plate"
          label={t('fields.plate')}
          icon="car-outline"
          isPlate
          onChangeText={onVisitorChange}
          autoFocus={autoFocus}
          {...getNextKeyProps('name')}
        />
      ) : (
        <FormTextField
          key="name"
          control={control}
          name="name"
          label={t('fields.name')}
          autoFocus={autoFocus}
          onChangeText={onVisitorChange}
          {...NAME_INPUT_PROPS}
          {...getNextKeyProps('destination')}
        />
      )}
      {suggestions}
      {subject === 'vehicle' && (
        <FormTextField
          control={control}
          name="name"
          label={t('fields.driverName')}
          isOptional
          onChangeText={onVisitorChange}
          {...NAME_INPUT_PROPS}
          {...getNextKeyProps('destination')}
        />
      )}
      <FormTextField
        control={control}
        name="destination"
        label={t('fields.destination')}
        icon="map-marker-outline"
        isOptional
        {...(isDetailsShown ? getNextKeyProps('docId') : { enterKeyHint: 'done' })}
      />
      {isDetailsShown && (
        <>
          <FormTextField
            control={control}
            name="docId"
            label={t('fields.docId')}
            icon="card-account-details-outline"
            isOptional
            autoFocus={!hasDetails}
            autoCapitalize="characters"
            autoCorrect={false}
            onChangeText={() => setIsDetailsOpen(true)}
            {...getNextKeyProps('note')}
          />
          <FormTextField
            control={control}
            name="note"
            label={t('fields.note')}
            isOptional
            multiline
            onChangeText={() => setIsDetailsOpen(true)}
          />
        </>
      )}
      <View style={styles.extras}>
        {photoField ? <View style={styles.extra}>{photoField}</View> : null}
        {!isDetailsShown && (
          <View style={styles.extra}>
            <DashedButton
              icon="card-account-details-outline"
              label={t('fields.showDetails')}
              onPress={() => setIsDetailsOpen(true)}
              style={styles.detailsButton}
            />
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  extras: { flexDirection: 'row', gap: spacing.md },
  extra: { flex: 1 },
  detailsButton: { flexGrow: 1 },
}));
