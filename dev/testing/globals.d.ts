/** Sets the process's time zone to the IANA zone `name`. `withTimeZoneControl.js` provides it. */
declare function setTimeZone(name: string): void;
