import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextField
      hideLabel
      icon={Search}
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            className="-mr-3"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
