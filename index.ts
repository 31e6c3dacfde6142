import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { createPorts } from '@/adapters/createPorts';
import { AppRoot } from '@/components/AppRoot';
import { HEADLESS_TASK_NAME } from '@/modules/alert-device';
import { routeContext } from '@/routeContext';
import { createRuntime } from '@/services/createRuntime';

// The runtime starts here and not in a layout, because most alerts arrive with no screen open.
const runtime = createRuntime(createPorts());
void runtime.start();

AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => runtime.runHeadlessTask);
registerRootComponent(() => createElement(AppRoot, { runtime, routeContext }));
