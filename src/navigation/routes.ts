import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { GuidedSource } from '../session/guidedSessionActions';
import type { LibraryTopic, LocalDate, SideEffect, MessageKind } from '@sorrel/domain';

export type AuthRoutes = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: { email?: string } | undefined;
  ResetRequest: { email: string };
  ResetConfirmation: { email: string };
  Privacy: undefined;
};

export type SetupRoutes = {
  SetupStep: { stepIndex: number };
};

export type ProfileStepName = 'therapy' | 'sideEffects' | 'precautions' | 'food' | 'fitness' | 'personal';

export type TabRoutes = {
  Today: undefined;
  Nutrition: undefined;
  Exercise: undefined;
  Mind: undefined;
  More: undefined;
};

export type AppRoutes = {
  AccountPending: undefined;
  Activation: undefined;
  ProfileSetup: undefined;
  Locked: undefined;
  Renewal: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Chat: undefined;
  CheckIn: { sideEffect?: SideEffect } | undefined;
  Progress: undefined;
  DoctorSummary: undefined;

  Community: undefined;
  CommunityGroup: { id: string };
  Post: { id: string };
  /** `parentId` is the group of a post, or the post of a comment. */
  Compose: { kind: MessageKind; parentId: string };
  MyPosts: undefined;
  BlockedMembers: undefined;

  Settings: undefined;
  ChangePassword: undefined;
  Export: undefined;
  Deletion: undefined;
  DeletionConfirmation: undefined;
  About: undefined;
  Disclaimer: undefined;
  Privacy: undefined;
  Credits: undefined;

  ProfileOverview: undefined;
  ProfileEdit: { stepName: ProfileStepName };

  Appointments: undefined;
  Appointment: { id: string };
  NewAppointment: { date?: LocalDate };
  EditAppointment: { id: string };
  LockedAppointment: { id: string };
  Reminders: undefined;
  Wallet: undefined;
  NewFinding: undefined;
  Finding: { id: string };
  EditFinding: { id: string };
  ShareFinding: { id: string; recipientLabel?: string; selectedIds?: string[] };
  ShareLinks: undefined;

  Recipe: { id: string };
  Cooking: { id: string; servings: number };
  ShoppingList: undefined;
  Plate: undefined;
  NutritionTopics: undefined;
  Article: { id: string };

  ExerciseDetail: { id: string };
  Workout: { id: string };
  ExercisePlan: { id: string };
  GuidedSession: GuidedSource;
  ExercisePain: { exerciseIds: string[] };
  HurtExercises: undefined;
  ExerciseKnowledge: undefined;

  MindSession: { id: string };
  Programme: undefined;
  CourseUnit: { id: string };
  BreathingPacer: undefined;

  Library: { topic: LibraryTopic } | undefined;
  MoreReading: undefined;
  /** `url` must be an https URL. */
  WebPage: { url: string };
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<AuthRoutes, Name>;
export type AppScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<AppRoutes> {
  return useNavigation<NativeStackNavigationProp<AppRoutes>>();
}
