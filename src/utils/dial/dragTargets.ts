import type { IItemTimes } from '@/lib/types/Item';
import type { IDialEntry } from '@/utils/dial/dialLayout';
import { beginDrag, type IDrag } from '@/utils/dial/dragging';
import {
  buildItemSubject,
  buildProposalSubject,
  type IDragSubject
} from '@/utils/dial/dragSubjects';
import { findHandleMode, getLongPressMode } from '@/utils/dial/handles';
import { findTarget, type IHitTarget } from '@/utils/dial/hitTesting';
import type { IPoint } from '@/utils/dial/polar';

interface IItemTarget extends IHitTarget {
  /** Null for a calendar event or a preview, which cannot be dragged. */
  subject: IDragSubject | null;
}

/** Everything that a drag can start on. It is copied to the UI thread. */
export interface IDragTargets {
  items: IItemTarget[];
  /** The subjects whose handles are showing. */
  handleOwners: IDragSubject[];
}

function buildItemTarget(entry: IDialEntry): IItemTarget {
  const { item, ringIndex, titleLayout } = entry;
  return {
    item: { startMin: item.startMin, endMin: item.endMin },
    ringIndex,
    titleLayout,
    subject: item.isEditable ? buildItemSubject(entry) : null
  };
}

export function buildDragTargets(
  entries: IDialEntry[],
  selectedItemId: string | null,
  proposedTimes?: IItemTimes
): IDragTargets {
  const items = entries.map(buildItemTarget);
  const handleOwners = items.flatMap(({ subject }) =>
    subject?.key === selectedItemId ? subject : []
  );
  if (proposedTimes) handleOwners.push(buildProposalSubject(proposedTimes));
  return { items, handleOwners };
}

export function findHandleDrag(
  targets: IDragTargets,
  point: IPoint,
  targetSize: number
): IDrag | null {
  'worklet';
  for (const subject of targets.handleOwners) {
    const mode = findHandleMode(subject, point, targetSize);
    if (mode) return beginDrag(subject, mode, point);
  }
  return null;
}

/** A handle takes precedence over the item beneath it. */
export function findLongPressDrag(
  targets: IDragTargets,
  point: IPoint,
  targetSize: number
): IDrag | null {
  'worklet';
  const handleDrag = findHandleDrag(targets, point, targetSize);
  if (handleDrag) return handleDrag;
  const subject = findTarget(targets.items, point, targetSize)?.subject;
  return subject ? beginDrag(subject, getLongPressMode(subject, point), point) : null;
}
