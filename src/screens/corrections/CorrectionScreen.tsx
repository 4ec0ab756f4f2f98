import type { ScreenProps } from '../../navigation/routes';
import { AccessCorrection } from './AccessCorrection';
import { CorrectionForm } from './CorrectionForm';
import { NoteCorrection } from './NoteCorrection';

export function CorrectionScreen({ route }: ScreenProps<'Correction'>) {
  const { record } = route.params;
  switch (record.kind) {
    case 'access':
      return <AccessCorrection record={record} />;
    case 'log-note':
      return <NoteCorrection record={record} />;
    case 'shift':
      return <CorrectionForm record={record} />;
  }
}
