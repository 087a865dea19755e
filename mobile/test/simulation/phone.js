/** One signed-in copy of the app's real store, with its own modules. `send(config)` is its network. */
export function openPhone(accountId, send) {
  let phone;
  jest.isolateModules(() => {
    const { AxiosError } = require('axios');
    const store = require('@/store').createAppStore();
    const adapter = async (config) => {
      const reply = await send(config);
      if (!reply) throw new AxiosError('timeout');
      return { ...reply, headers: {}, config };
    };
    require('@/services/api.service').connect({ adapter, token: accountId });
    store.dispatch(
      require('@/store/slices/sessionSlice').accountOpened({ accountId, status: 'active', saved: {} }),
    );
    const { selectDaySource } = require('@/store/selectors');
    const bound = (action) => (input) => store.dispatch(action(input));
    phone = {
      state: store.getState,
      source: () => selectDaySource(store.getState()),
      setMinute: bound(require('@/store/slices/syncSlice').minuteChanged),
      refresh: bound(require('@/store/actions/refresh').refresh),
      submit: bound(require('@/store/actions/submit').submitItems),
      saveRoutines: bound(require('@/store/actions/routines').saveRoutines),
    };
  });
  return phone;
}
