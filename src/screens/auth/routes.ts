import { EnterCodeScreen } from './EnterCodeScreen';
import { ReauthenticateScreen } from './ReauthenticateScreen';
import { ScanQrScreen } from './ScanQrScreen';

export type CameraProblem = 'refused' | 'unavailable';

export type AuthRoutes = {
  EnterCode: { cameraProblem?: CameraProblem } | undefined;
  ScanQr: undefined;
  Reauthenticate: undefined;
};

export const authScreens = {
  EnterCode: EnterCodeScreen,
  ScanQr: ScanQrScreen,
  Reauthenticate: ReauthenticateScreen,
};
