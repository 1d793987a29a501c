import { create } from 'zustand';

/** A staff code typed at sign-in. It is kept until there is an account to redeem it. */
export const usePendingInviteStore = create(() => ({ code: '' }));

export const setPendingInviteCode = code =>
  usePendingInviteStore.setState({ code });
