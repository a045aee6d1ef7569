import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getUptimeMs(): number;
  setAppSwitcherCovered(isCovered: boolean): void;
}

/** Implemented by AppLockModule.kt, and null on iOS. Codegen requires a default export. */
export default TurboModuleRegistry.get<Spec>('NativeAppLock');
