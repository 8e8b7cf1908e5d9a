const ENTRY_COLUMNS = 'id, vehicleId, at, localDate, localTime, sequence';

// SQLite merges the branches through their primary keys only when each column has one affinity in all of them.
const NULL_REAL = 'CAST(NULL AS REAL)';
const ZERO_REAL = 'CAST(0 AS REAL)';

export const TIMELINE_VIEW = `
  CREATE VIEW timeline (${ENTRY_COLUMNS}, kind, startOdometerKm, odometerKm, distanceKm, batteryPct) AS
    SELECT ${ENTRY_COLUMNS}, CAST('ride' AS TEXT), startOdometerKm, endOdometerKm, distanceKm, endPct FROM rides
    UNION ALL
    SELECT ${ENTRY_COLUMNS}, CAST('charge' AS TEXT), ${NULL_REAL}, odometerKm, ${ZERO_REAL}, endPct FROM charges
    UNION ALL
    SELECT ${ENTRY_COLUMNS}, kind, ${NULL_REAL}, odometerKm, ${ZERO_REAL}, batteryPct FROM readings
    UNION ALL
    SELECT ${ENTRY_COLUMNS}, CAST('job' AS TEXT), ${NULL_REAL}, odometerKm, ${ZERO_REAL}, ${NULL_REAL} FROM jobs
    WHERE isOdometerReading;`;
