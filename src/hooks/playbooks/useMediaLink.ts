import {InputError, normalizeMediaUrl} from '@pitchfolio/domain';
import {mediaStrings} from '../../constants/strings/playbooks';
import type {ServiceContext} from '../../services/context';
import {useServiceMutation} from '../useServiceMutation';

interface MediaLink {
  url: string;
  title: string;
}

interface MediaLinkCommands {
  shareLink(link: MediaLink): void;
  openInBrowser(url: string): void;
}

/** A company item is written by another user, so its link is validated again before use. */
function getSecureUrl(url: string): string {
  const secureUrl = normalizeMediaUrl(url);
  if (!secureUrl) {
    throw new InputError(mediaStrings.refusedMessage);
  }
  return secureUrl;
}

async function shareLink({adapters}: ServiceContext, {url, title}: MediaLink): Promise<void> {
  await adapters.shareSheet.shareContent({title, url: getSecureUrl(url)});
}

async function openInBrowser({adapters}: ServiceContext, url: string): Promise<void> {
  await adapters.handOff.openBrowser(getSecureUrl(url)).catch(cause => {
    throw new InputError(mediaStrings.browserFailure, {cause});
  });
}

export function useMediaLink(): MediaLinkCommands {
  return {
    shareLink: useServiceMutation(shareLink).mutate,
    openInBrowser: useServiceMutation(openInBrowser).mutate,
  };
}
