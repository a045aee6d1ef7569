import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountParamList } from './accountScreens';
import type { AuthParamList } from './authScreens';
import type { DocumentParamList } from './documentScreens';
import type { PaymentParamList } from './paymentScreens';
import type { ScanParamList } from './scanScreens';

export type TabParamList = {
  Postbox: undefined;
  Invoices: undefined;
  Archive: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  AuthParamList &
  DocumentParamList &
  PaymentParamList &
  ScanParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
