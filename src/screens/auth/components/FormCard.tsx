import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/ui';
import {spacing} from '../../../theme';

interface Props {
  children: ReactNode;
}

const FormCard = ({children}: Props) => (
  <Card style={styles.card}>{children}</Card>
);

const styles = StyleSheet.create({
  card: {gap: spacing.lg, padding: spacing.xl},
});

export default FormCard;
