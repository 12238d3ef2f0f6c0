import { configure as configureNetInfo } from '@react-native-community/netinfo';
import { RichEditor } from 'react-native-pell-rich-editor';

import type { DeviceServices } from '@/lib/services/deviceServices';

import { deviceFiles } from './deviceFiles';
import { localAuthentication } from './localAuthentication';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createNotifeePush, createNotifeeScheduler } from './notifeeAdapters';

export function createDeviceServices(): DeviceServices {
  // The app uses only `isConnected`. The reachability check would poll a third-party URL.
  configureNetInfo({ reachabilityShouldRun: () => false });
  return {
    push: createNotifeePush(),
    reminderScheduler: createNotifeeScheduler(),
    files: deviceFiles,
    deviceLock: localAuthentication,
    DateTimePicker: NativeDateTimePicker,
    RichEditor,
  };
}
