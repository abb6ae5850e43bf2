import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { renderScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { ExerciseScreen } from '../screens/exercise/ExerciseScreen';
import { MindScreen } from '../screens/mind/MindScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { NutritionScreen } from '../screens/nutrition/NutritionScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

export function MainTabs(): ReactElement {
  return (
    <Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenErrorBoundary}
      tabBar={props => <TabBar {...props} />}
    >
      <Screen name="Today" component={TodayScreen} />
      <Screen name="Nutrition" component={NutritionScreen} />
      <Screen name="Exercise" component={ExerciseScreen} />
      <Screen name="Mind" component={MindScreen} />
      <Screen name="More" component={MoreScreen} />
    </Navigator>
  );
}
