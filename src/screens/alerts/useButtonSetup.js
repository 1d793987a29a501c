import { useEffect, useState } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useControllers } from '@hooks/useControllers';
import { useButtonStore } from '@store/buttonStore';
import { showErrorToast } from '@store/toastStore';

/**
 * The steps of setting up a Bluetooth button:
 * unpaired -> learning -> found | notFound, then paired -> testing -> testPassed | testFailed.
 */
export const useButtonSetup = () => {
  const controller = useControllers().button;
  const pairedButton = useButtonStore(state => state.pairedButton);
  const [progress, setProgress] = useState(null);
  const mutationOptions = {
    onSuccess: () => setProgress(null),
    onError: showErrorToast,
  };
  const pairing = useMutation({
    mutationFn: () => controller.pairButton(progress.button),
    ...mutationOptions,
  });
  const unpairing = useMutation({
    mutationFn: controller.unpairButton,
    ...mutationOptions,
  });

  useEffect(() => controller.cancelCapture, [controller]);

  const runCapture = async (step, successStep, failureStep) => {
    setProgress({ step });
    const button = await controller.capturePress({
      isLearning: step === 'learning',
    });
    const outcome = { step: button ? successStep : failureStep, button };
    // Cancelling has already cleared the progress.
    setProgress(current => current && outcome);
  };

  return {
    step: progress?.step ?? (pairedButton ? 'paired' : 'unpaired'),
    buttonLabel: (progress?.button ?? pairedButton)?.label,
    isPairing: pairing.isPending,
    learnButton: () => runCapture('learning', 'found', 'notFound'),
    testButton: () => runCapture('testing', 'testPassed', 'testFailed'),
    pairButton: () => pairing.mutate(),
    unpairButton: () => unpairing.mutate(),
    cancelStep: () => {
      setProgress(null);
      controller.cancelCapture();
    },
  };
};
