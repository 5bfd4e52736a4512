/**
 * The data shapes of Meet Up and Restrooms. A point is `{lat, lon}` in degrees.
 */

/**
 * A search result.
 *
 * @typedef {object} Place
 * @property {?string} name Null for bare coordinates.
 * @property {?number} lat Null, with `lon`, for a place that is only a name.
 * @property {?number} lon
 * @property {string} [kind]
 * @property {string} [address]
 * @property {number} [prominence] Only a place of the bundled data has it.
 * @property {true} [isEarlier] It is the place of a saved Meet Up.
 */

/**
 * @typedef {object} MeetUp
 * @property {string} id
 * @property {string} title
 * @property {number} startsAt
 * @property {string} placeName
 * @property {?number} lat Null, with `lon`, until the user adds a pin.
 * @property {?number} lon
 * @property {boolean} [isPlaceNameTyped] Moving the pin keeps such a name.
 *   Release 1.0.0 stored neither this nor `chosenPlace`.
 * @property {?Place} [chosenPlace] The search result that the pin started from.
 * @property {string[]} friends
 * @property {string} note
 * @property {number} createdAt
 * @property {number} updatedAt
 */

/**
 * @typedef {object} Restroom
 * @property {string} placeId
 * @property {?string} name
 * @property {number} lat
 * @property {number} lon
 * @property {number} distanceM
 * @property {?string} landmarkName
 * @property {string} [fee] `yes`, `no`, `donation`, `mixed` or a price.
 * @property {string} [wheelchair]
 * @property {string} [openingHours] In OpenStreetMap's syntax.
 * @property {'male'|'female'} [gender] Present if nobody else can use it.
 */

/**
 * @typedef {object} RestroomCache
 * @property {number} centerLat
 * @property {number} centerLon
 * @property {?string} landmarkName
 * @property {number} fetchedAt
 * @property {Restroom[]} items
 * @property {number} [reuseRadiusM] `items` is complete for every point within
 *   this distance of the centre. Absent, and so 0, in a cache of release 1.0.0.
 */

/**
 * The region that the bundled data covers.
 *
 * @typedef {object} Area
 * @property {string} name
 * @property {Place} center
 * @property {{south: number, west: number, north: number, east: number}[]} bounds
 * @property {string[]} localities City and district names that can end a query.
 */

export {};
