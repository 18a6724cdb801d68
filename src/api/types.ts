import type { components } from './schema.gen';

export type Schemas = components['schemas'];

export type CaptainPosition = Schemas['CaptainPosition'];
export type CaptainState = Schemas['CaptainState'];
export type Config = Schemas['Config'];
export type ErrorCode = Schemas['ErrorCode'];
export type Location = Schemas['Location'];
export type Message = Schemas['Message'];
export type Offer = Schemas['Offer'];
export type Report = Schemas['Report'];
export type RequestCard = Schemas['RequestCard'];
export type RideRequest = Schemas['RideRequest'];
export type Role = Schemas['Role'];
export type ServerState = Schemas['State'];
export type Trip = Schemas['Trip'];
export type TripStatus = Schemas['TripStatus'];
export type User = Schemas['User'];
