import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  ColorDot,
  ListCard,
  ListRow,
  Section,
} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {selectActiveServices} from '../../../redux/board/selectors';
import {useAppSelector} from '../../../redux/store';
import {colors, getServiceColor} from '../../../theme';

/** The rules that are stored on services and staff, with links to where they are edited. */
const ServiceRulesSection = () => {
  const {t} = useTranslation();
  const {formatTurns} = useFormatters();
  const navigation = useNavigation();
  const services = useAppSelector(selectActiveServices);

  return (
    <>
      <Section title={t('desk.rules.weights')}>
        <ListCard>
          {services.map(({id, name, colorHex, turnWeight}) => (
            <ListRow
              key={id}
              leading={<ColorDot color={getServiceColor(colorHex).hex} />}
              title={name}
              trailing={
                <AppText
                  variant="row"
                  color={
                    turnWeight === 1 ? colors.textSecondary : colors.primary
                  }>
                  {formatTurns(turnWeight)}
                </AppText>
              }
            />
          ))}
          <ListRow
            title={t('desk.rules.editWeights')}
            titleColor={colors.primary}
            onPress={() => navigation.navigate('Services')}
          />
        </ListCard>
      </Section>
      <Section title={t('desk.rules.skills')}>
        <ListCard>
          <ListRow
            title={t('desk.rules.editSkills')}
            titleColor={colors.primary}
            detail={t('desk.rules.skillsHint')}
            onPress={() => navigation.navigate('Staff')}
          />
        </ListCard>
      </Section>
    </>
  );
};

export default ServiceRulesSection;
