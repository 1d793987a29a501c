import { AppRegistry } from 'react-native';
import './nativeLibraries';

/** Runs index.js, and returns what it registered. */
export const loadEntryPoint = () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  require('../../index');
  const [[appName, getRoot]] = registerComponent.mock.calls;
  const taskProviders = new Map(registerHeadlessTask.mock.calls);
  return {
    appName,
    Root: getRoot(),
    runHeadlessTask: (taskKey, data) => taskProviders.get(taskKey)()(data),
  };
};
