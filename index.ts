import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/createDeviceServices';
import { registerWidgetTask } from '@/services/widget/registerWidgetTask';

registerApp(createDeviceServices);
registerWidgetTask();
