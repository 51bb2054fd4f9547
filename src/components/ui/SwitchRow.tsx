import type {ReactNode} from 'react';
import {Switch} from 'react-native';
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

const SwitchRow = ({value, onChange, ...rowProps}: Props) => (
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
);

export default SwitchRow;
