import { createStackNavigator } from '@react-navigation/stack';
import { useUser } from '../contexts/AccountContext';
import { ModelViewerScreen } from '../screens/ModelViewerScreen/ModelViewerScreen';
import { RecordEditorScreen } from '../screens/RecordEditorScreen/RecordEditorScreen';
import { VerifyEmailScreen } from '../screens/VerifyEmailScreen/VerifyEmailScreen';
import { CaseEditorScreen } from '../screens/CaseEditorScreen/CaseEditorScreen';
import { NoteEditorScreen } from '../screens/NoteEditorScreen/NoteEditorScreen';
import { ZoneEditorScreen } from '../screens/ZoneEditorScreen/ZoneEditorScreen';
import { EvidenceEditorScreen } from '../screens/EvidenceEditorScreen/EvidenceEditorScreen';
import { DocumentViewerScreen } from '../screens/DocumentViewerScreen/DocumentViewerScreen';
import { SendToBoardScreen } from '../screens/SendToBoardScreen/SendToBoardScreen';
import { GuideScreen } from '../screens/GuideScreen/GuideScreen';
import { DisplayNameScreen } from '../screens/DisplayNameScreen/DisplayNameScreen';
import { ChangePasswordScreen } from '../screens/ChangePasswordScreen/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen/DeleteAccountScreen';
import { ImportOptionsScreen } from '../screens/ImportOptionsScreen/ImportOptionsScreen';
import type { AccountRoutes } from './routes';
import { stackOptions } from './stackOptions';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<AccountRoutes>();

// On these screens a drag from the left edge turns a model or pans a map, and must not go back.
const draggedEdgeToEdge = { gestureEnabled: false };

export function AccountStack() {
  const { emailVerified } = useUser();

  // A stack opens on its first screen. Verifying removes that one, which leaves the tabs.
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      {!emailVerified && <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />}
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="ModelViewer" component={ModelViewerScreen} options={draggedEdgeToEdge} />
      <Stack.Screen name="RecordEditor" component={RecordEditorScreen} />
      <Stack.Screen name="CaseEditor" component={CaseEditorScreen} />
      <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
      <Stack.Screen name="ZoneEditor" component={ZoneEditorScreen} options={draggedEdgeToEdge} />
      <Stack.Screen name="EvidenceEditor" component={EvidenceEditorScreen} />
      <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
      <Stack.Screen name="SendToBoard" component={SendToBoardScreen} />
      <Stack.Screen name="Guide" component={GuideScreen} />
      <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="ImportOptions" component={ImportOptionsScreen} />
    </Stack.Navigator>
  );
}
