import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { queryClient } from '@api/queryClient';
import { useMember } from '@api/services/members';
import { buildPatient } from '../support/factories';
import { stubApi } from '../support/stubApi';

const queryKey = ['members'];
const patient = buildPatient();
const movedPatient = { ...patient, address: '2 Elm Street' };

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

const renderMember = () => renderHook(() => useMember(patient.id), { wrapper });

beforeEach(() => {
  stubApi({ 'GET /members': [movedPatient] });
  queryClient.setQueryData(queryKey, [patient], { updatedAt: 1 });
});

test('showing one member does not refetch a list that is only old', () => {
  const { result } = renderMember();

  expect(result.current.isFetching).toBe(false);
});

test('showing one member refetches a list that has changed', async () => {
  await queryClient.invalidateQueries({ queryKey });

  const { result } = renderMember();

  await waitFor(() => expect(result.current.data).toEqual(movedPatient));
});
