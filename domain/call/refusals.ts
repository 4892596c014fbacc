export type CallRefusal = 'roomNotOpenYet' | 'roomClosed' | 'sessionCalledOff';
