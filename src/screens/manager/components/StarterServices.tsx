import Palette from 'lucide-react-native/icons/palette';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCreateServicesMutation} from '../../../api/generatedApi';
import {ActionButton, EmptyMessage, ServiceChip} from '../../../components/ui';
import {useRunAction} from '../../../hooks/useRunAction';
import {spacing} from '../../../theme';
import {getStarterServices} from '../serviceDefaults';

interface Props {
  onAddOwn: () => void;
}

/** The empty state of Services, which offers the common services in one tap. */
const StarterServices = ({onAddOwn}: Props) => {
  const {t} = useTranslation();
  const runAction = useRunAction();
  const [createServices] = useCreateServicesMutation();
  const services = getStarterServices(t);

  return (
    <EmptyMessage
      icon={Palette}
      title={t('manage.services.empty.title')}
      message={t('manage.services.empty.message')}>
      <View style={styles.chips}>
        {services.map(({name, colorHex}) => (
          <ServiceChip key={name} label={name} colorHex={colorHex} />
        ))}
      </View>
      <ActionButton
        label={t('manage.services.addStarterSet')}
        onPress={() =>
          runAction(
            createServices({createServicesRequest: {services}}),
            t('manage.services.starterSetAdded'),
          )
        }
      />
      <ActionButton
        variant="text"
        label={t('manage.services.addOwn')}
        onPress={onAddOwn}
      />
    </EmptyMessage>
  );
};

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.lg,
  },
});

export default StarterServices;
