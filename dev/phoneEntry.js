import {createDeviceServices} from 'app/composition/createDeviceServices';
import {registerPhoneApp} from 'app/composition/registerPhoneApp';
import {createFakeAdGate} from './standIns/createFakeAdGate';

registerPhoneApp({...createDeviceServices(), adGate: createFakeAdGate()});
