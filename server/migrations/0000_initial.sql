CREATE TABLE "purchase_keys" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"checkout_id" text,
	"status" text DEFAULT 'open' NOT NULL,
	"payment_id" text,
	"paid_at" timestamp with time zone,
	"was_refunded" boolean DEFAULT false NOT NULL,
	"reconciled_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "purchases_checkout_id_unique" UNIQUE("checkout_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"client_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "purchase_keys" ADD CONSTRAINT "purchase_keys_code_hash_purchases_code_hash_fk" FOREIGN KEY ("code_hash") REFERENCES "public"."purchases"("code_hash") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "rate_limits_expires_at" ON "rate_limits" USING btree ("expires_at");