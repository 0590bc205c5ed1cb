import {formatMediaUrl, normalizeMediaUrl} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {Button, EmptyState, Screen, SelectorStrip, TopBar} from '../../components';
import {mediaStrings} from '../../constants/strings/playbooks';
import {useMediaLink} from '../../hooks/playbooks/useMediaLink';
import type {StackScreenProps} from '../../navigation/types';
import {MediaPage} from './MediaPage';

export function MediaViewerScreen({route}: StackScreenProps<'MediaViewer'>): ReactElement {
  const {title} = route.params;
  // A company item is written by another user, so its link is validated again.
  const url = normalizeMediaUrl(route.params.url);
  const {shareLink, openInBrowser} = useMediaLink();

  if (!url) {
    return (
      <Screen topBar={<TopBar title={title} />}>
        <EmptyState
          icon="link-variant-off"
          tone="warning"
          title={mediaStrings.refusedTitle}
          message={mediaStrings.refusedMessage}
        />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      topBar={
        <TopBar
          title={title}
          actions={[
            {
              icon: 'share-variant-outline',
              label: mediaStrings.shareLink,
              onPress: () => shareLink({url, title}),
            },
          ]}
        />
      }
      strips={<SelectorStrip icon="link-variant" label={formatMediaUrl(url)} />}
      footer={
        <Button
          variant="tonal"
          icon="open-in-new"
          label={mediaStrings.openInBrowser}
          onPress={() => openInBrowser(url)}
        />
      }>
      <MediaPage key={url} url={url} />
    </Screen>
  );
}
