CREATE TABLE `AlertCheck` (
	`spotId` text PRIMARY KEY NOT NULL,
	`checkedAt` integer NOT NULL,
	`inputsHash` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `AlertEvent` (
	`key` text PRIMARY KEY NOT NULL,
	`spotId` text NOT NULL,
	`status` text NOT NULL,
	`windowEnd` integer NOT NULL,
	`firedAt` integer,
	`notificationKey` text,
	`minConfidence` integer,
	`snapshot` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `AlertEvent_spotId` ON `AlertEvent` (`spotId`);--> statement-breakpoint
CREATE TABLE `Alert` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`spotIds` text NOT NULL,
	`conditions` text NOT NULL,
	`minConfidence` integer NOT NULL,
	`radiusKm` real,
	`enabled` integer NOT NULL,
	`lastFiredEventKey` text,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `ChatMessage` (
	`id` text PRIMARY KEY NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`contextJson` text NOT NULL,
	`provider` text NOT NULL,
	`createdAt` integer NOT NULL,
	`place` text NOT NULL,
	`questionId` text,
	`citation` text,
	FOREIGN KEY (`questionId`) REFERENCES `ChatMessage`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `ChatMessage_questionId_unique` ON `ChatMessage` (`questionId`);--> statement-breakpoint
CREATE TABLE `Entitlement` (
	`id` integer PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`trialStart` integer NOT NULL,
	`expiresAt` integer
);
--> statement-breakpoint
CREATE TABLE `ForecastCache` (
	`key` text PRIMARY KEY NOT NULL,
	`fetchedAt` integer NOT NULL,
	`expiresAt` integer NOT NULL,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `Judgement` (
	`id` text PRIMARY KEY NOT NULL,
	`predictionId` text NOT NULL,
	`outcome` text NOT NULL,
	`note` text,
	`judgedAt` integer NOT NULL,
	FOREIGN KEY (`predictionId`) REFERENCES `Prediction`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `Judgement_predictionId_unique` ON `Judgement` (`predictionId`);--> statement-breakpoint
CREATE TABLE `Plan` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`photographerLat` real NOT NULL,
	`photographerLon` real NOT NULL,
	`photographerName` text,
	`photographerGroundM` real,
	`photographerHeightM` real NOT NULL,
	`subjectLat` real,
	`subjectLon` real,
	`subjectName` text,
	`subjectGroundM` real,
	`subjectHeightM` real,
	`dateTime` integer NOT NULL,
	`zone` text NOT NULL,
	`cameraAzimuth` real NOT NULL,
	`cameraElevation` real NOT NULL,
	`focalMm` real NOT NULL,
	`body` text,
	`sensor` text NOT NULL,
	`orientation` text NOT NULL,
	`orbit` text,
	`note` text,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `PoiTile` (
	`key` text PRIMARY KEY NOT NULL,
	`fetchedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `Poi` (
	`osmId` text PRIMARY KEY NOT NULL,
	`tileKey` text NOT NULL,
	`name` text,
	`searchKey` text,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`type` text NOT NULL,
	`elevationM` real,
	`viewAzimuthDeg` real
);
--> statement-breakpoint
CREATE INDEX `Poi_tileKey` ON `Poi` (`tileKey`);--> statement-breakpoint
CREATE TABLE `Prediction` (
	`id` text PRIMARY KEY NOT NULL,
	`eventKey` text NOT NULL,
	`spotId` text,
	`placeName` text,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`elevationM` real,
	`zone` text NOT NULL,
	`condition` text NOT NULL,
	`date` text NOT NULL,
	`part` text,
	`suggestedTime` integer NOT NULL,
	`windowStart` integer NOT NULL,
	`windowEnd` integer NOT NULL,
	`confLow` integer NOT NULL,
	`confHigh` integer NOT NULL,
	`pRaw` real NOT NULL,
	`detectorVersion` integer NOT NULL,
	`inputsHash` text NOT NULL,
	`details` text NOT NULL,
	`evidence` text,
	`forecastFetchedAt` integer NOT NULL,
	`computedAt` integer NOT NULL,
	`alertedAt` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `Prediction_eventKey_unique` ON `Prediction` (`eventKey`);--> statement-breakpoint
CREATE TABLE `Settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`aiProvider` text DEFAULT 'builtin' NOT NULL,
	`aiConsent` integer DEFAULT false NOT NULL,
	`aiConsentRecipient` text,
	`units` text NOT NULL,
	`language` text NOT NULL,
	`theme` text DEFAULT 'system' NOT NULL,
	`onboardedAt` integer,
	`selectedPlace` text,
	`lastPosition` text,
	`home` text,
	`quietHours` text,
	`cameraFocalMm` real
);
--> statement-breakpoint
CREATE TABLE `Spot` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`elevationM` real,
	`type` text NOT NULL,
	`osmId` text,
	`viewAzimuthDeg` real,
	`subjectLat` real,
	`subjectLon` real,
	`subjectHeightM` real,
	`subjectName` text,
	`zone` text NOT NULL,
	`note` text,
	`travelMinutes` integer,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `Surroundings` (
	`key` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`missingTiles` integer NOT NULL,
	`computedAt` integer NOT NULL,
	`summary` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `Tile` (
	`kind` text NOT NULL,
	`key` text NOT NULL,
	`fetchedAt` integer NOT NULL,
	`usedAt` integer NOT NULL,
	`size` integer NOT NULL,
	`body` blob NOT NULL,
	PRIMARY KEY(`kind`, `key`)
);
