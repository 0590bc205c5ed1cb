import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {HistoryFilter} from '../hooks/history/useHistory';
import type {AccountRoutes} from './routes/account';
import type {CompanyRoutes} from './routes/company';
import type {ContactRoutes} from './routes/contact';
import type {DeviceImportRoutes} from './routes/deviceImport';
import type {DuplicateRoutes} from './routes/duplicate';
import type {FileRoutes} from './routes/file';
import type {ListRoutes} from './routes/list';
import type {PlaybookRoutes} from './routes/playbook';
import type {SharingRoutes} from './routes/sharing';
import type {TaskRoutes} from './routes/task';

export type TabRoutes = {
  Dashboard: undefined;
  Contacts: undefined;
  Playbooks: undefined;
  /** `filter` replaces the search and filters that the tab was left with. */
  Recents: {filter: HistoryFilter} | undefined;
  Lists: undefined;
};

export type StackRoutes = {Tabs: NavigatorScreenParams<TabRoutes> | undefined} & AccountRoutes &
  CompanyRoutes &
  ContactRoutes &
  DeviceImportRoutes &
  DuplicateRoutes &
  FileRoutes &
  ListRoutes &
  PlaybookRoutes &
  SharingRoutes &
  TaskRoutes;

export type TabScreenProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>;

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
