import { useRef, useState } from 'react';

import { useServices } from '@/services/services-context';

import {
  countDraftPhotos,
  discardDraft,
  loadDraftPhotos,
  storeDraft,
  type DraftIdentity,
} from './draft-storage';

export type DraftStorage<Content> = {
  draftKey: string;
  /** True while the latest content is not stored. */
  hasFailed: boolean;
  /** Stores `content` if it differs from the latest content, so that an untouched form leaves no draft. */
  updateContent(content: Content): void;
  /** Stores the latest content, changed or not. Returns false when the write fails. */
  storeContent(): boolean;
  /** For an unchanged form: deletes the draft if this screen stored it and no photo has reached it. */
  deleteUnusedDraft(): void;
};

export function useDraftStorage<Content>(
  identity: DraftIdentity,
  initialContent: Content,
): DraftStorage<Content> {
  const services = useServices();
  const contentRef = useRef(initialContent);
  const wasStoredRef = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);

  function storeContent(): boolean {
    const isStored = storeDraft(services, identity, contentRef.current).isOk();
    if (isStored) wasStoredRef.current = true;
    setHasFailed(!isStored);
    return isStored;
  }

  function updateContent(content: Content): void {
    if (JSON.stringify(content) === JSON.stringify(contentRef.current)) return;
    contentRef.current = content;
    storeContent();
  }

  function deleteUnusedDraft(): void {
    const photoCount = countDraftPhotos(loadDraftPhotos(services.database, identity.key));
    // An unchanged draft that outlives a failure here is never offered.
    if (wasStoredRef.current && photoCount === 0) discardDraft(services, identity.key);
  }

  return { draftKey: identity.key, hasFailed, updateContent, storeContent, deleteUnusedDraft };
}
