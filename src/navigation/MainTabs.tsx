import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { useActivities } from '@/hooks/useActivities';
import { sumBy } from '@/lib/collections';
import { formatBadgeCount } from '@/lib/text';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { ProjectsScreen } from '@/screens/projects/ProjectsScreen';
import { useTheme } from '@/theme/ThemeProvider';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/theme/tokens';

const TAB_BAR_ICON_HEIGHT = 44;

const Tabs = createBottomTabNavigator<{ Projects: undefined; Account: undefined }>();

function buildTabIcon(
  name: 'chatbubbles' | 'person-circle',
): BottomTabNavigationOptions['tabBarIcon'] {
  return function TabIcon({ focused }) {
    return (
      <Icon
        name={focused ? name : `${name}-outline`}
        size={25}
        color={focused ? 'link' : 'textSecondary'}
      />
    );
  };
}

export function MainTabs(): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const labelHeight = TEXT_VARIANTS.caption.lineHeight * useWindowDimensions().fontScale;
  const unreadTotal = sumBy(useActivities(), ({ project, unreadCount }) =>
    project.muted ? 0 : unreadCount,
  );
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.link,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarStyle: { height: TAB_BAR_ICON_HEIGHT + labelHeight + bottom, paddingTop: 2 },
        tabBarLabelStyle: { ...TEXT_VARIANTS.caption, fontFamily: FONT_FAMILIES.semibold },
        tabBarBadgeStyle: {
          fontFamily: FONT_FAMILIES.semibold,
          fontSize: 11,
          start: 20,
          end: 'auto',
        },
      }}
    >
      <Tabs.Screen
        name="Projects"
        component={ProjectsScreen}
        options={{
          tabBarIcon: buildTabIcon('chatbubbles'),
          tabBarBadge: unreadTotal > 0 ? formatBadgeCount(unreadTotal) : undefined,
          tabBarAccessibilityLabel:
            unreadTotal > 0 ? `Projects, ${unreadTotal} unread` : 'Projects',
        }}
      />
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={{ tabBarIcon: buildTabIcon('person-circle'), tabBarAccessibilityLabel: 'Account' }}
      />
    </Tabs.Navigator>
  );
}
