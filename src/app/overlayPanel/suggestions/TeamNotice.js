import {useLaneConflict} from 'app/hooks/useLaneConflict';
import {ConflictCell} from './ConflictCell';
import {OpenLaneButtons} from './OpenLaneButtons';
import {TeamGapCell} from './TeamGapCell';

/** Shows the first that applies: a lane conflict, the `offeredLanes` as filters, the team's first gap. */
export function TeamNotice({offeredLanes, router, width}) {
    const conflict = useLaneConflict();
    if (conflict !== null) {
        return <ConflictCell conflict={conflict} router={router} width={width} />;
    }

    return offeredLanes.length > 0 ? <OpenLaneButtons lanes={offeredLanes} /> : <TeamGapCell width={width} />;
}
