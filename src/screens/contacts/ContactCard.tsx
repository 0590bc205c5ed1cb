import {replaceEqualDeep} from '@tanstack/react-query';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {spacing} from '../../constants/theme';
import type {ContactActions} from '../../hooks/contacts/useContactActions';
import type {ContactCardData} from '../../hooks/contacts/useContactCards';
import {useFlipAnimation} from '../../hooks/contacts/useFlipAnimation';
import {ContactCardBack} from './ContactCardBack';
import {ContactCardFront} from './ContactCardFront';
import {SwipeToOpen} from './SwipeToOpen';

interface ContactCardProps {
  card: ContactCardData;
  isFlipped: boolean;
  isShowingProblems: boolean;
  actions: ContactActions;
  onToggleFlip(contactId: string): void;
  onShowMore(contactId: string): void;
}

// A rename shifts the other cards' indexes, which defeats the query's own structural sharing.
function arePropsEqual(previousProps: ContactCardProps, nextProps: ContactCardProps): boolean {
  return replaceEqualDeep(previousProps, nextProps) === previousProps;
}

function FlippableCard({
  card,
  isFlipped,
  isShowingProblems,
  actions,
  onToggleFlip,
  onShowMore,
}: ContactCardProps): ReactElement {
  const {contact} = card;
  const {flipStyle, startFlip} = useFlipAnimation(contact.id, isFlipped, onToggleFlip);
  return (
    <View style={styles.cell}>
      <SwipeToOpen testID={`swipe-${contact.id}`} onOpen={() => actions.openDetail(contact.id)}>
        <Animated.View style={flipStyle}>
          {isFlipped ? (
            <ContactCardBack
              contact={contact}
              onFlip={startFlip}
              onOpenHistory={() => actions.openDetail(contact.id, 'history')}
            />
          ) : (
            <ContactCardFront
              card={card}
              isShowingProblems={isShowingProblems}
              actions={actions}
              onFlip={startFlip}
              onShowMore={() => onShowMore(contact.id)}
            />
          )}
        </Animated.View>
      </SwipeToOpen>
    </View>
  );
}

export const ContactCard = memo(FlippableCard, arePropsEqual);

const styles = StyleSheet.create({
  cell: {paddingHorizontal: spacing.lg, paddingTop: spacing.md},
});
