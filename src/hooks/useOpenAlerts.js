import { useShallow } from 'zustand/react/shallow';
import { selectOpenAlerts, useAlertStore } from '@store/alertStore';

/** The alerts that no one has acknowledged, most urgent first. */
export const useOpenAlerts = () => useAlertStore(useShallow(selectOpenAlerts));
