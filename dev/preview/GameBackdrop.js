import {TEAM_SLOT_INDEXES} from 'core/draft';

const COLUMN_SHARE = 0.27;
const BAN_ROW_HEIGHT = 50;

/** Neutral shapes where the game shows its picks, bans and timer in landscape. */
export function GameBackdrop({width, height}) {
    const columnWidth = width * COLUMN_SHARE;
    const rowHeight = (height - BAN_ROW_HEIGHT - 4) / TEAM_SLOT_INDEXES.length;

    function renderTeamColumn(color, transform) {
        return (
            <g fill={color} fillOpacity={0.14} transform={transform}>
                <rect width={columnWidth} height={height} fill="#242a33" fillOpacity={1} />
                {TEAM_SLOT_INDEXES.map((index) => (
                    <g key={index}>
                        <circle cx={((index + 0.7) * columnWidth) / 5.5} cy={24} r={14} />
                        <g transform={`translate(12 ${BAN_ROW_HEIGHT + index * rowHeight})`}>
                            <rect width={columnWidth - 24} height={rowHeight - 5} rx={6} />
                            <circle cx={30} cy={rowHeight / 2 - 2} r={20} />
                            <rect x={62} y={rowHeight / 2 - 6} width={72} height={8} rx={4} />
                        </g>
                    </g>
                ))}
            </g>
        );
    }

    return (
        <svg width={width} height={height}>
            <radialGradient id="backdrop">
                <stop stopColor="#5d6872" />
                <stop offset={1} stopColor="#3a424b" />
            </radialGradient>
            <rect width={width} height={height} fill="url(#backdrop)" />
            {width > height && (
                <>
                    {renderTeamColumn('#8fb8dc')}
                    {renderTeamColumn('#dc9fae', `translate(${width} 0) scale(-1 1)`)}
                    <text
                        x={width / 2}
                        y={28}
                        textAnchor="middle"
                        fontFamily="BarlowCondensed-SemiBold"
                        fontSize={22}
                        fill="#d5d9de">
                        00:24
                    </text>
                </>
            )}
        </svg>
    );
}
