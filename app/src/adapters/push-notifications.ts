export interface PushNotifications {}
