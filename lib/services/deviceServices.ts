import type { ComponentType } from 'react';
import type { RichEditor } from 'react-native-pell-rich-editor';

import type { PushService } from './pushService';
import type { ReminderScheduler } from './reminderScheduler';

export interface DateTimePickerProps {
  label: string;
  mode: 'time' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
  /** Deletes the app's temporary copy of the file. */
  deleteCopy(): void;
}

export interface FileService {
  /** Offers `text` as a JSON file through the share sheet, and leaves no copy behind. */
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null if the member cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface DeviceLock {
  /** Resolves to whether the device has a passcode. */
  isAvailable(): Promise<boolean>;
  /** Asks for Face ID or the passcode, and resolves to whether that succeeded. */
  authenticate(promptMessage: string): Promise<boolean>;
}

/** The services that need the phone's native modules. */
export interface DeviceServices {
  push: PushService;
  reminderScheduler: ReminderScheduler;
  files: FileService;
  deviceLock: DeviceLock;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  RichEditor: typeof RichEditor;
}
