import { Linking } from 'react-native';

/** Null where no link can reach the permission. */
export const openCameraSettings: (() => Promise<void>) | null = () => Linking.openSettings();
