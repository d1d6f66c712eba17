/** A day's note. Versions that devices wrote while apart are joined, one below the other. */
export interface DayNote {
  text: string;
  /** The versions that `text` is made of. Saving an edit replaces exactly these. */
  versionIds: string[];
}

export interface INoteDraft extends DayNote {
  /** The version that every save of this draft writes. */
  newVersionId: string;
}
