import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { EmptyView } from '@/components/state-views';

/** Shown for a link to a document that this version of the app does not list. */
export function UnknownDocumentScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title="Library">
      <EmptyView
        pose="thinking"
        title="Not in the Library"
        message="The link may be wrong, or it may need a newer version of Runup."
        action={{
          label: 'Open the Library',
          onPress: () => navigation.dispatch(StackActions.replace('Library')),
        }}
      />
    </Screen>
  );
}
