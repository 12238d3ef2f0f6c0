import { TextInput } from 'react-native';

import type { FakePush } from '@/dev/fakes/fakePush';
import { createFakeReminderScheduler } from '@/dev/fakes/fakeReminderScheduler';
import type { DeviceServices } from '@/lib/services/deviceServices';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFiles } from './browserFiles';
import { IframeRichEditor } from './IframeRichEditor';

/** Defines two methods that the bottom sheet's text input calls and react-native-web lacks. */
function defineSheetInputMethods(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.querySelector('textarea:focus'),
  });
  Object.assign(HTMLTextAreaElement.prototype, {
    getScrollableNode(this: HTMLTextAreaElement): HTMLTextAreaElement {
      return this;
    },
  });
}

/** Makes a multiline input grow with its text, as it does on iOS. */
function enableTextAreaGrowth(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.insertRule('textarea { field-sizing: content }');
  document.adoptedStyleSheets.push(styleSheet);
}

/** Returns browser stand-ins for the phone's native modules. */
export function createPreviewServices(push: FakePush): DeviceServices {
  defineSheetInputMethods();
  enableTextAreaGrowth();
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
