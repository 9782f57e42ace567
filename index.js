import {createDeviceServices} from 'app/composition/createDeviceServices';
import {registerPhoneApp} from 'app/composition/registerPhoneApp';

registerPhoneApp(createDeviceServices());
