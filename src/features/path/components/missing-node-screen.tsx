import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { EmptyView } from '@/components/state-views';

/** For a link or homework item that names content which this version of the app lacks. */
export function MissingNodeScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header="close">
      <EmptyView
        pose="thinking"
        title="Not in this course"
        message="Update the app to get the newest lessons."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
