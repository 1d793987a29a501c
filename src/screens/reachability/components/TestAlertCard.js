import { useTranslation } from 'react-i18next';
import { useMutation } from '@tanstack/react-query';
import { Button, Card, Notice, Typography } from '@components/ui';
import { useAdapters } from '@hooks/useAdapters';
import { useNow } from '@hooks/useNow';
import { useIsConnected } from '@store/connectionStore';
import { usePushStore } from '@store/pushStore';
import { useCurrentMember } from '@store/sessionStore';
import { showErrorToast } from '@store/toastStore';

const DELIVERY_TIMEOUT_MS = 20_000;
const RESULT_TONES = {
  waiting: 'primary',
  received: 'success',
  lost: 'danger',
};

const useTestResult = ({ isSuccess, submittedAt }) => {
  const now = useNow(1_000);
  const receivedAt = usePushStore(state => state.testReceivedAt);
  if (!isSuccess) {
    return null;
  }
  if (receivedAt >= submittedAt) {
    return 'received';
  }
  return now - submittedAt < DELIVERY_TIMEOUT_MS ? 'waiting' : 'lost';
};

const TestAlertCard = () => {
  const { t } = useTranslation();
  const { pushGateway } = useAdapters();
  const member = useCurrentMember();
  const isConnected = useIsConnected();
  const mutation = useMutation({
    mutationFn: () => pushGateway.send(member.id, { kind: 'test' }),
    onError: showErrorToast,
  });
  const result = useTestResult(mutation);

  return (
    <Card>
      {result ? (
        <Notice
          tone={RESULT_TONES[result]}
          message={t(`push.test.${result}`)}
        />
      ) : (
        <Typography variant="small" color="textMuted">
          {t('push.test.hint')}
        </Typography>
      )}
      <Button
        variant="tinted"
        icon="alarm-light"
        label={t(result === 'waiting' ? 'push.test.sent' : 'push.test.send')}
        isLoading={mutation.isPending || result === 'waiting'}
        disabled={!isConnected}
        onPress={() => mutation.mutate()}
      />
    </Card>
  );
};

export default TestAlertCard;
