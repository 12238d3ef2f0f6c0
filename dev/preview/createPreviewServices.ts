import { TextInput } from 'react-native';

import type { FakePush } from '@/dev/fakes/fakePush';
import { createFakeReminderScheduler } from '@/dev/fakes/fakeReminderScheduler';
import type { DeviceServices } from '@/lib/services/deviceServices';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFiles } from './browserFiles';
import { IframeRichEditor } from './IframeRichEditor';

/** Returns browser stand-ins for the phone's native modules. */
export function createPreviewServices(push: FakePush): DeviceServices {
  // The bottom sheet's input calls this on blur, and react-native-web does not define it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  return {
    push,
    reminderScheduler: createFakeReminderScheduler(),
    files: browserFiles,
    deviceLock: {
      isAvailable: async () => true,
      authenticate: async (promptMessage) => window.confirm(promptMessage),
    },
    DateTimePicker: BrowserDateTimePicker,
    RichEditor: IframeRichEditor,
  };
}
