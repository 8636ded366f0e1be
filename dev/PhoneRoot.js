import { App } from '../App';
import { createDeviceServices } from '../src/services';
import { createFakeCloudDrive } from './fakes/fakeCloudDrive';

// Expo Go has every native module except modules/cloud-drive.
const deviceServices = createDeviceServices();
const { files, cloudDrive } = deviceServices;
const services = {
  ...deviceServices,
  cloudDrive: createFakeCloudDrive({ files, provider: cloudDrive.provider }),
};

export function PhoneRoot() {
  return <App services={services} />;
}
