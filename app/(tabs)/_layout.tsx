import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/navigation/TabBar';
import { useUnreadCount } from '@/hooks/chat/useUnreadCount';
import { useInspectionCounts } from '@/hooks/inspection/useInspections';
import { useSignedInUser } from '@/hooks/useSignedInUser';

export default function TabsLayout() {
  const user = useSignedInUser();
  const unreadCount = useUnreadCount();
  const { data: inspectionCounts } = useInspectionCounts({ isPolled: false });

  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="search" />
      <Tabs.Screen name="map" />
      <Tabs.Screen name="messages" options={{ tabBarBadge: unreadCount }} />
      <Tabs.Protected guard={user?.role === 'coordinator'}>
        <Tabs.Screen name="desk" options={{ tabBarBadge: inspectionCounts?.submitted }} />
      </Tabs.Protected>
      <Tabs.Screen name="profile" />
    </Tabs>
  );
}
