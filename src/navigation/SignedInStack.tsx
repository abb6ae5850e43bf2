import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { renderScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { UnsavedFormContext } from '../context/appContexts';
import { useReminderTriggers } from '../hooks/useReminderTriggers';
import { useSyncTriggers } from '../hooks/useSync';
import { useTimeZoneTrigger } from '../hooks/useTimeZoneTrigger';
import { AppointmentScreen } from '../screens/appointments/AppointmentScreen';
import { AppointmentsScreen } from '../screens/appointments/AppointmentsScreen';
import { EditAppointmentScreen } from '../screens/appointments/EditAppointmentScreen';
import { LockedAppointmentScreen } from '../screens/appointments/LockedAppointmentScreen';
import { NewAppointmentScreen } from '../screens/appointments/NewAppointmentScreen';
import { ExerciseKnowledgeScreen } from '../screens/exercise/browse/ExerciseKnowledgeScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { CheckInScreen } from '../screens/checkIn/CheckInScreen';
import { BlockedMembersScreen } from '../screens/community/BlockedMembersScreen';
import { CommunityGroupScreen } from '../screens/community/CommunityGroupScreen';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { ComposeScreen } from '../screens/community/ComposeScreen';
import { MyPostsScreen } from '../screens/community/MyPostsScreen';
import { PostScreen } from '../screens/community/PostScreen';
import { ExerciseDetailScreen } from '../screens/exercise/ExerciseDetailScreen';
import { ExercisePainScreen } from '../screens/exercise/feedback/ExercisePainScreen';
import { HurtExercisesScreen } from '../screens/exercise/feedback/HurtExercisesScreen';
import { GuidedSessionScreen } from '../screens/exercise/guided/GuidedSessionScreen';
import { ExercisePlanScreen } from '../screens/exercise/plan/ExercisePlanScreen';
import { WorkoutScreen } from '../screens/exercise/workout/WorkoutScreen';
import { AccountPendingScreen } from '../screens/licence/AccountPendingScreen';
import { ActivationScreen } from '../screens/licence/ActivationScreen';
import { LockedScreen } from '../screens/licence/LockedScreen';
import { RenewalScreen } from '../screens/licence/RenewalScreen';
import { MindSessionScreen } from '../screens/mind/MindSessionScreen';
import { ProgrammeScreen } from '../screens/mind/programme/ProgrammeScreen';
import { CourseUnitScreen } from '../screens/mind/programme/CourseUnitScreen';
import { BreathingPacerScreen } from '../screens/mind/pacer/BreathingPacerScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { MoreReadingScreen } from '../screens/library/MoreReadingScreen';
import { WebPageScreen } from '../screens/library/WebPageScreen';
import { CookingScreen } from '../screens/nutrition/cooking/CookingScreen';
import { RecipeScreen } from '../screens/nutrition/recipe/RecipeScreen';
import { NutritionTopicsScreen } from '../screens/nutrition/topics/NutritionTopicsScreen';
import { PlateScreen } from '../screens/nutrition/topics/PlateScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { DeletionConfirmationScreen } from '../screens/settings/data/DeletionConfirmationScreen';
import { DeletionScreen } from '../screens/settings/data/DeletionScreen';
import { ExportScreen } from '../screens/settings/data/ExportScreen';
import { AboutScreen } from '../screens/settings/information/AboutScreen';
import { CreditsScreen } from '../screens/settings/information/CreditsScreen';
import { DisclaimerScreen } from '../screens/settings/information/DisclaimerScreen';
import { PrivacyScreen } from '../screens/settings/information/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShoppingListScreen } from '../screens/shopping/ShoppingListScreen';
import { ArticleScreen } from '../screens/article/ArticleScreen';
import { ProfileEditScreen } from '../screens/profile/ProfileEditScreen';
import { ProfileOverviewScreen } from '../screens/profile/ProfileOverviewScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { DoctorSummaryScreen } from '../screens/progress/summary/DoctorSummaryScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { FindingScreen } from '../screens/wallet/FindingScreen';
import { EditFindingScreen } from '../screens/wallet/form/EditFindingScreen';
import { NewFindingScreen } from '../screens/wallet/form/NewFindingScreen';
import { ShareFindingScreen } from '../screens/wallet/sharing/ShareFindingScreen';
import { ShareLinksScreen } from '../screens/wallet/sharing/ShareLinksScreen';
import { WalletScreen } from '../screens/wallet/WalletScreen';
import { MainTabs } from './MainTabs';
import { ProfileSetupStack } from './ProfileSetupStack';
import type { AppRoutes } from './routes';
import { useAccountStage } from './useAccountStage';
import { useNotificationNavigation } from './useNotificationNavigation';

const { Navigator, Group, Screen } = createNativeStackNavigator<AppRoutes>();

export function SignedInStack(): ReactElement {
  useSyncTriggers();
  useReminderTriggers();
  const { stage, hasUnsavedForm, registerUnsavedForm } = useAccountStage();
  useTimeZoneTrigger(hasUnsavedForm);
  useNotificationNavigation({ isReady: stage === 'ready', isLocked: stage === 'locked' });

  return (
    <UnsavedFormContext value={registerUnsavedForm}>
      <Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenErrorBoundary}>
        {stage === 'pending' && <Screen name="AccountPending" component={AccountPendingScreen} />}
        {stage === 'activation' && <Screen name="Activation" component={ActivationScreen} />}
        {stage === 'profileSetup' && <Screen name="ProfileSetup" component={ProfileSetupStack} />}
        {stage === 'locked' && <Screen name="Locked" component={LockedScreen} />}
        {stage === 'locked' && <Screen name="LockedAppointment" component={LockedAppointmentScreen} />}
        {stage === 'ready' && (
          <Group>
            <Screen name="Tabs" component={MainTabs} />

            <Screen name="Chat" component={ChatScreen} />
            <Screen name="CheckIn" component={CheckInScreen} />
            <Screen name="Progress" component={ProgressScreen} />
            <Screen name="DoctorSummary" component={DoctorSummaryScreen} />

            <Screen name="BlockedMembers" component={BlockedMembersScreen} />
            <Screen name="CommunityGroup" component={CommunityGroupScreen} />
            <Screen name="Community" component={CommunityScreen} />
            <Screen name="Compose" component={ComposeScreen} />
            <Screen name="MyPosts" component={MyPostsScreen} />
            <Screen name="Post" component={PostScreen} />

            <Screen name="Settings" component={SettingsScreen} />
            <Screen name="ChangePassword" component={ChangePasswordScreen} />
            <Screen name="About" component={AboutScreen} />
            <Screen name="Disclaimer" component={DisclaimerScreen} />
            <Screen name="Credits" component={CreditsScreen} />

            <Screen name="ProfileOverview" component={ProfileOverviewScreen} />
            <Screen name="ProfileEdit" component={ProfileEditScreen} />

            <Screen name="Appointments" component={AppointmentsScreen} />
            <Screen name="Appointment" component={AppointmentScreen} />
            <Screen name="NewAppointment" component={NewAppointmentScreen} />
            <Screen name="EditAppointment" component={EditAppointmentScreen} />
            <Screen name="Reminders" component={RemindersScreen} />
            <Screen name="Wallet" component={WalletScreen} />
            <Screen name="NewFinding" component={NewFindingScreen} />
            <Screen name="Finding" component={FindingScreen} />
            <Screen name="EditFinding" component={EditFindingScreen} />
            <Screen name="ShareFinding" component={ShareFindingScreen} />

            <Screen name="Recipe" component={RecipeScreen} />
            <Screen name="Cooking" component={CookingScreen} />
            <Screen name="ShoppingList" component={ShoppingListScreen} />
            <Screen name="Plate" component={PlateScreen} />
            <Screen name="NutritionTopics" component={NutritionTopicsScreen} />
            <Screen name="Article" component={ArticleScreen} />

            <Screen name="ExerciseDetail" component={ExerciseDetailScreen} />
            <Screen name="Workout" component={WorkoutScreen} />
            <Screen name="ExercisePlan" component={ExercisePlanScreen} />
            <Screen name="GuidedSession" component={GuidedSessionScreen} />
            <Screen name="HurtExercises" component={HurtExercisesScreen} />
            <Screen name="ExercisePain" component={ExercisePainScreen} />
            <Screen name="ExerciseKnowledge" component={ExerciseKnowledgeScreen} />

            <Screen name="MindSession" component={MindSessionScreen} />
            <Screen name="Programme" component={ProgrammeScreen} />
            <Screen name="CourseUnit" component={CourseUnitScreen} />
            <Screen name="BreathingPacer" component={BreathingPacerScreen} />

            <Screen name="Library" component={LibraryScreen} />
            <Screen name="MoreReading" component={MoreReadingScreen} />
            <Screen name="WebPage" component={WebPageScreen} />
          </Group>
        )}
        {/* Reachable at every stage. The key closes them when the stage changes. */}
        <Group navigationKey={stage}>
          <Screen name="Renewal" component={RenewalScreen} />
          <Screen name="ShareLinks" component={ShareLinksScreen} />
          <Screen name="Export" component={ExportScreen} />
          <Screen name="Deletion" component={DeletionScreen} />
          <Screen name="DeletionConfirmation" component={DeletionConfirmationScreen} />
          <Screen name="Privacy" component={PrivacyScreen} />
        </Group>
      </Navigator>
    </UnsavedFormContext>
  );
}
