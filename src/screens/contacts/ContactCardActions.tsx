import {
  type Contact,
  type ContactPhone,
  getDisplayName,
  type RankedEmail,
} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type IconAction} from '../../components';
import {SharePill} from '../../components/SharePill';
import {cardStrings} from '../../constants/strings/contacts';
import {sizes, spacing} from '../../constants/theme';
import type {ContactActions} from '../../hooks/contacts/useContactActions';
import {createThemedStyles} from '../../hooks/useTheme';
import {CardTouchable} from './CardTouchable';

interface ContactCardActionsProps {
  contact: Contact;
  phone: ContactPhone | null;
  email: RankedEmail | null;
  actions: ContactActions;
  onShowMore(): void;
}

export function ContactCardActions({
  contact,
  phone,
  email,
  actions,
  onShowMore,
}: ContactCardActionsProps): ReactElement {
  const styles = useStyles();
  const name = getDisplayName(contact);
  const iconActions: IconAction[] = [
    {
      icon: 'phone-outline',
      label: cardStrings.formatCallLabel(name),
      isDisabled: !phone,
      onPress: () => phone && actions.startInteraction(contact, {type: 'call', phone}),
    },
    {
      icon: 'message-text-outline',
      label: cardStrings.formatTextLabel(name),
      isDisabled: !phone?.e164,
      onPress: () => phone && actions.startInteraction(contact, {type: 'sms', phone}),
    },
    {
      icon: 'email-outline',
      label: cardStrings.formatEmailLabel(name),
      isDisabled: !email?.isValid,
      onPress: () => email && actions.startInteraction(contact, {type: 'email', email}),
    },
    {icon: 'dots-horizontal', label: cardStrings.formatMoreLabel(name), onPress: onShowMore},
  ];

  return (
    <View style={styles.row}>
      <View style={styles.icons}>
        {iconActions.map(({icon, label, isDisabled, onPress}) => (
          <CardTouchable
            key={icon}
            accessibilityLabel={label}
            disabled={isDisabled}
            onPress={onPress}
            style={styles.target}>
            <Icon name={icon} />
          </CardTouchable>
        ))}
      </View>
      <CardTouchable
        accessibilityLabel={cardStrings.formatShareLabel(name)}
        onPress={() => actions.openComposer(contact.id)}
        style={styles.target}>
        <SharePill />
      </CardTouchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: spacing.lg,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  icons: {
    flexGrow: 1,
    maxWidth: 188,
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginLeft: -11,
  },
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
