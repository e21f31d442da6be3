import { ApiError } from '@halal/contracts/client';
import { act, renderHook } from '@testing-library/react-native';
import { ServicesContext } from '../device/services.ts';
import { useApiQuery } from './queries.ts';
import { QueryProvider } from './query-provider.tsx';
import { UserScopeContext } from './scope.ts';

const createConstant = (value) => ({ getValue: () => value, subscribe: () => () => undefined });
const services = { appStatus: createConstant('active'), isOnline: createConstant(true) };
const scope = { services, userId: null };

function wrapper({ children }) {
  return (
    <ServicesContext value={services}>
      <QueryProvider>
        <UserScopeContext value={scope}>{children}</UserScopeContext>
      </QueryProvider>
    </ServicesContext>
  );
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

test.each([
  [0, 'network_error'],
  [429, 'rate_limited'],
  [503, 'database_unavailable'],
])('a poll recovers within 25 s after 10 minutes of %i %s', async (status, code) => {
  const fetchData = jest.fn().mockRejectedValue(new ApiError(status, code, code));
  const { result } = await renderHook(() => useApiQuery(['poll'], fetchData, { pollIntervalMs: 2000 }), { wrapper });
  await act(() => jest.advanceTimersByTimeAsync(600_000));

  fetchData.mockResolvedValue('recovered');
  await act(() => jest.advanceTimersByTimeAsync(25_000));

  expect(result.current.data).toBe('recovered');
});
