import type {ReactNode} from 'react';
import {Pressable, Switch} from 'react-native';
import {colors} from '../../theme';
import ListRow from './ListRow';

const TRACK_COLORS = {false: colors.controlBorder, true: colors.primary};

interface Props {
  title: string;
  detail?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The switch is 31 pt high, so the whole row toggles it. Screen readers reach the switch itself. */
const SwitchRow = ({value, onChange, ...rowProps}: Props) => (
  <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={TRACK_COLORS}
          thumbColor={colors.surface}
        />
      }
    />
  </Pressable>
);

export default SwitchRow;
