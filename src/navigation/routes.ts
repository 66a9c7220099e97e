import type { RecordType } from '@lagan/domain/archive/commonFields';
import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

export type GuestRoutes = {
  Guide: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
};

/** Every tab opens a record in its own stack, so that Back returns to where it was found. */
type RecordRoutes = { RecordDetail: { recordId: string } };

export type ExploreRoutes = RecordRoutes & { Explore: { shownRecordId?: string } | undefined };
export type ArchiveRoutes = RecordRoutes & { Archive: undefined };
export type ResearchRoutes = RecordRoutes & {
  Research: undefined;
  CaseDetail: { caseId: string };
  ZoneDetail: ItemParams;
  EvidenceDetail: ItemParams;
  CaseToGo: { caseId: string };
  NeedsAttention: undefined;
};
export type ProfileRoutes = {
  Profile: undefined;
  CuratorRecords: undefined;
  Imports: undefined;
  Import: { importId: string };
};

export type TabRoutes = {
  ExploreTab: NavigatorScreenParams<ExploreRoutes> | undefined;
  ArchiveTab: NavigatorScreenParams<ArchiveRoutes> | undefined;
  ResearchTab: NavigatorScreenParams<ResearchRoutes> | undefined;
  ProfileTab: NavigatorScreenParams<ProfileRoutes> | undefined;
};

/** A new item is given its id before its form opens. */
type ItemParams = { caseId: string; itemId: string };

/** Forms and viewers cover the tabs. */
export type AccountRoutes = {
  VerifyEmail: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Guide: undefined;
  DisplayName: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  CaseEditor: ItemParams;
  NoteEditor: ItemParams;
  ZoneEditor: ItemParams;
  EvidenceEditor: ItemParams;
  DocumentViewer: ItemParams;
  SendToBoard: { caseId: string };
  ModelViewer: { title: string; modelFileId: string };
  ImportOptions: { importId: string };
  RecordEditor: { recordId: string } | { type: RecordType };
};

type Routes = GuestRoutes &
  AccountRoutes &
  TabRoutes &
  ExploreRoutes &
  ArchiveRoutes &
  ResearchRoutes &
  ProfileRoutes;

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}

/** An action that a screen's own stack cannot handle rises to the navigator that can. */
export const useAppNavigation = () => useNavigation<StackNavigationProp<Routes>>();
