export const PARCEL_COLORS = { front: '#dba050', top: '#f0c07c' };

/** A taped cardboard box, with the origin on the ground below its center. */
export function drawParcel(): string {
  return `<path d="M-38 2h62l20 -14h-60z" opacity=".3"/>
    <path d="M-34 0v-38h54v38z" fill="${PARCEL_COLORS.front}"/>
    <path d="M20 0v-38l16 -14v37z" fill="#a87434"/>
    <path d="M-34 -38l18 -14h52l-16 14z" fill="${PARCEL_COLORS.top}"/>
    <path d="M-11 -24v-14l17 -14h8l-17 14v14z" fill="#94692f"/>
    <rect y="-19" width="16" height="12" fill="#fbfaf6"/>
    <path d="M2 -16h9M2 -14h12" stroke="#555" stroke-width=".7"/>
    <path d="M2 -10h12" stroke="#222" stroke-width="3" stroke-dasharray="1 .6 .4 .5"/>
    <path d="M-29 -5v-7l-2 2m2 -2l2 2M-23 -5v-7l-2 2m2 -2l2 2" fill="none" stroke="#4b3418" stroke-width=".9"/>`;
}
