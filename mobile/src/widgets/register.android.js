// Android starts this task with no screen open, so it is registered as the bundle loads.
import { registerWidgetTask } from './index';

registerWidgetTask();
