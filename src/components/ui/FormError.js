import { useFormState } from 'react-hook-form';
import { useVoiceOverAnnouncement } from '@hooks/useVoiceOverAnnouncement';
import Notice from './Notice';

/** Shows the server error that `createSubmitHandler` could not assign to a field. */
const FormError = ({ control }) => {
  const message = useFormState({ control }).errors.root?.server?.message;
  useVoiceOverAnnouncement(message);
  return message ? <Notice tone="danger" message={message} /> : null;
};

export default FormError;
