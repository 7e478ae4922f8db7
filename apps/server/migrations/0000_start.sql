CREATE TABLE "rate_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 1 NOT NULL,
	"refreshed_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"contact_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"guesses" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"contact" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_contact_unique" UNIQUE("contact")
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"gstin" text,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dispatch_lines" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"dispatch_id" uuid NOT NULL,
	"line_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"quantity" numeric(13, 4) NOT NULL,
	"batches" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "dispatch_lines_pkey" PRIMARY KEY("company_id","dispatch_id","line_id")
);
--> statement-breakpoint
CREATE TABLE "dispatches" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"number" text NOT NULL,
	"year" integer NOT NULL,
	"serial" integer NOT NULL,
	"order_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"date" date NOT NULL,
	"vehicle" text,
	"note" text,
	"by_id" uuid NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"arrived_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"voided_at" timestamp(3) with time zone,
	"voided_by" uuid,
	CONSTRAINT "dispatches_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"folder" text NOT NULL,
	"folder_key" text NOT NULL,
	"title" text NOT NULL,
	"title_key" text NOT NULL,
	"is_sop" boolean DEFAULT false NOT NULL,
	"hazardous" boolean DEFAULT false NOT NULL,
	"file_path" uuid NOT NULL,
	"file_name" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"uploaded_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "documents_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"site_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"amount_paise" bigint NOT NULL,
	"category" text NOT NULL,
	"date" date NOT NULL,
	"note" text,
	"receipt_path" uuid,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "expenses_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "file_links" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"holder" text NOT NULL,
	"record_id" uuid NOT NULL,
	CONSTRAINT "file_links_pkey" PRIMARY KEY("company_id","file_id","holder","record_id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"store_key" text NOT NULL,
	"name" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"uploaded_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "files_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "calibrations" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"instrument_id" uuid NOT NULL,
	"date" date NOT NULL,
	"cert_path" uuid,
	"by_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "calibrations_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "instruments" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"site_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"serial" text NOT NULL,
	"last_calibrated" date NOT NULL,
	"interval_days" integer NOT NULL,
	"next_due" date GENERATED ALWAYS AS (last_calibrated + interval_days) STORED NOT NULL,
	"cert_path" uuid,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "instruments_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"user_id" uuid,
	"name" text NOT NULL,
	"contact" text,
	"role" text NOT NULL,
	"site_ids" uuid[] DEFAULT '{}' NOT NULL,
	"customer_id" uuid,
	"status" text DEFAULT 'invited' NOT NULL,
	"joined_at" timestamp(3) with time zone,
	CONSTRAINT "members_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "entry_reasons" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"reason" text NOT NULL,
	CONSTRAINT "entry_reasons_pkey" PRIMARY KEY("company_id","entry_id","kind")
);
--> statement-breakpoint
CREATE TABLE "order_events" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"from_status" text NOT NULL,
	"to_status" text NOT NULL,
	"short" boolean DEFAULT false NOT NULL,
	"by_id" uuid NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "order_events_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "order_lines" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"product_id" uuid NOT NULL,
	"quantity" numeric(13, 4) NOT NULL,
	"specs" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"made" numeric(13, 4) DEFAULT 0 NOT NULL,
	"rejected" numeric(13, 4) DEFAULT 0 NOT NULL,
	"dispatched" numeric(13, 4) DEFAULT 0 NOT NULL,
	CONSTRAINT "order_lines_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "order_materials" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"line_id" uuid NOT NULL,
	"material_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"quantity" numeric(13, 4) NOT NULL,
	"per" numeric(13, 4) NOT NULL,
	CONSTRAINT "order_materials_pkey" PRIMARY KEY("company_id","line_id","material_id")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"number" text NOT NULL,
	"number_key" text NOT NULL,
	"year" integer,
	"serial" integer,
	"customer_id" uuid NOT NULL,
	"due_date" date NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"note" text,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "orders_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "partners" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"type" text NOT NULL,
	"contact" text,
	"phone" text,
	"gstin" text,
	"address" text,
	"materials" text[] DEFAULT '{}' NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "partners_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "production_entries" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"order_id" uuid,
	"line_id" uuid,
	"product_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"quantity" numeric(13, 4) NOT NULL,
	"rejected" numeric(13, 4) DEFAULT 0 NOT NULL,
	"batch_no" text,
	"by_id" uuid NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"arrived_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"voided_at" timestamp(3) with time zone,
	"voided_by" uuid,
	CONSTRAINT "production_entries_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "production_materials" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"material_id" uuid NOT NULL,
	"quantity" numeric(13, 4) NOT NULL,
	"from_issued" numeric(13, 4) DEFAULT 0 NOT NULL,
	CONSTRAINT "production_materials_pkey" PRIMARY KEY("company_id","entry_id","material_id")
);
--> statement-breakpoint
CREATE TABLE "products" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"code" text,
	"code_key" text,
	"description" text DEFAULT '' NOT NULL,
	"type" text NOT NULL,
	"category" text DEFAULT '' NOT NULL,
	"unit" text NOT NULL,
	"test_params" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"spec_params" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"recipe_per" numeric(13, 4),
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "products_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "recipe_materials" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"material_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"quantity" numeric(13, 4) NOT NULL,
	CONSTRAINT "recipe_materials_pkey" PRIMARY KEY("company_id","product_id","material_id")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"receivable_id" uuid NOT NULL,
	"amount_paise" bigint NOT NULL,
	"by_id" uuid NOT NULL,
	"at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "payments_pkey" PRIMARY KEY("company_id","id"),
	CONSTRAINT "payments_above_zero" CHECK (amount_paise > 0)
);
--> statement-breakpoint
CREATE TABLE "receivables" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"from_person_id" uuid,
	"from_site_id" uuid,
	"to_person_id" uuid,
	"to_site_id" uuid,
	"amount_paise" bigint NOT NULL,
	"received_paise" bigint DEFAULT 0 NOT NULL,
	"due_date" date NOT NULL,
	CONSTRAINT "receivables_pkey" PRIMARY KEY("company_id","id"),
	CONSTRAINT "receivables_not_overpaid" CHECK (received_paise <= amount_paise)
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"address" text,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "sites_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "batch_levels" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"batch_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"quantity" numeric(13, 4) NOT NULL,
	CONSTRAINT "batch_levels_pkey" PRIMARY KEY("company_id","batch_id","site_id"),
	CONSTRAINT "batch_levels_not_negative" CHECK (quantity >= 0)
);
--> statement-breakpoint
CREATE TABLE "batches" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"batch_no" text NOT NULL,
	"batch_key" text NOT NULL,
	"received_at" timestamp(3) with time zone,
	"on_hold" boolean DEFAULT false NOT NULL,
	"returned" boolean DEFAULT false NOT NULL,
	"latest_tests" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"released_test_ids" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"released_at" timestamp(3) with time zone,
	"released_by" uuid,
	"release_reason" text,
	CONSTRAINT "batches_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "movement_batches" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"movement_id" uuid NOT NULL,
	"batch_id" uuid NOT NULL,
	"change" numeric(13, 4) NOT NULL,
	CONSTRAINT "movement_batches_pkey" PRIMARY KEY("company_id","movement_id","batch_id")
);
--> statement-breakpoint
CREATE TABLE "stock_levels" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"on_hand" numeric(13, 4) DEFAULT 0 NOT NULL,
	"on_hold" numeric(13, 4) DEFAULT 0 NOT NULL,
	"min" numeric(13, 4) DEFAULT 0 NOT NULL,
	"max" numeric(13, 4),
	"entries" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "stock_levels_pkey" PRIMARY KEY("company_id","product_id","site_id"),
	CONSTRAINT "stock_levels_not_negative" CHECK (on_hold >= 0 and on_hand >= on_hold)
);
--> statement-breakpoint
CREATE TABLE "stock_movements" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"type" text NOT NULL,
	"change" numeric(13, 4) NOT NULL,
	"balance" numeric(13, 4) NOT NULL,
	"reason" text NOT NULL,
	"reference" text,
	"disposal" text,
	"order_id" uuid,
	"partner_id" uuid,
	"source_kind" text,
	"source_id" uuid,
	"reverses_id" uuid,
	"by_id" uuid NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"arrived_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "stock_movements_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "discarded_files" (
	"store_key" text PRIMARY KEY NOT NULL,
	"mime" text NOT NULL,
	"discarded_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "storage_use" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"bytes" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"position" integer,
	"status" text DEFAULT 'open' NOT NULL,
	"feedback" text,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "assignments_pkey" PRIMARY KEY("company_id","task_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"title" text NOT NULL,
	"title_key" text NOT NULL,
	"description" text,
	"due_date" date NOT NULL,
	"created_by" uuid NOT NULL,
	CONSTRAINT "tasks_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "test_results" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"product_id" uuid NOT NULL,
	"order_id" uuid,
	"partner_id" uuid,
	"instrument_id" uuid,
	"instrument" jsonb,
	"retest_of" uuid,
	"batch_no" text DEFAULT '' NOT NULL,
	"batch_key" text DEFAULT '' NOT NULL,
	"readings" jsonb NOT NULL,
	"not_tested" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"overall_pass" boolean NOT NULL,
	"note" text,
	"tested_by" uuid NOT NULL,
	"tested_at" timestamp(3) with time zone NOT NULL,
	"arrived_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"voided_at" timestamp(3) with time zone,
	"voided_by" uuid,
	"void_reason" text,
	CONSTRAINT "test_results_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "upload_comments" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"upload_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "upload_comments_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"site_id" uuid NOT NULL,
	"order_id" uuid,
	"author_id" uuid NOT NULL,
	"date" date NOT NULL,
	"comment" text DEFAULT '' NOT NULL,
	"photo_paths" uuid[] NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "uploads_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company', true), '')::uuid NOT NULL,
	"user_id" uuid DEFAULT nullif(current_setting('app.user', true), '')::uuid NOT NULL,
	"id" text NOT NULL,
	"fingerprint" text NOT NULL,
	"refusal" json,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "receipts_pkey" PRIMARY KEY("company_id","user_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispatch_lines" ADD CONSTRAINT "dispatch_lines__dispatch_id" FOREIGN KEY ("company_id","dispatch_id") REFERENCES "public"."dispatches"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispatch_lines" ADD CONSTRAINT "dispatch_lines__line_id" FOREIGN KEY ("company_id","line_id") REFERENCES "public"."order_lines"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispatch_lines" ADD CONSTRAINT "dispatch_lines__product_id" FOREIGN KEY ("company_id","product_id") REFERENCES "public"."products"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispatches" ADD CONSTRAINT "dispatches__order_id" FOREIGN KEY ("company_id","order_id") REFERENCES "public"."orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispatches" ADD CONSTRAINT "dispatches__site_id" FOREIGN KEY ("company_id","site_id") REFERENCES "public"."sites"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispatches" ADD CONSTRAINT "dispatches__by_id" FOREIGN KEY ("company_id","by_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispatches" ADD CONSTRAINT "dispatches__voided_by" FOREIGN KEY ("company_id","voided_by") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents__uploaded_by" FOREIGN KEY ("company_id","uploaded_by") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses__site_id" FOREIGN KEY ("company_id","site_id") REFERENCES "public"."sites"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses__person_id" FOREIGN KEY ("company_id","person_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_links" ADD CONSTRAINT "file_links__file_id" FOREIGN KEY ("company_id","file_id") REFERENCES "public"."files"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files__uploaded_by" FOREIGN KEY ("company_id","uploaded_by") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calibrations" ADD CONSTRAINT "calibrations__instrument_id" FOREIGN KEY ("company_id","instrument_id") REFERENCES "public"."instruments"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calibrations" ADD CONSTRAINT "calibrations__by_id" FOREIGN KEY ("company_id","by_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "instruments" ADD CONSTRAINT "instruments__site_id" FOREIGN KEY ("company_id","site_id") REFERENCES "public"."sites"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members__customer_id" FOREIGN KEY ("company_id","customer_id") REFERENCES "public"."partners"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events__order_id" FOREIGN KEY ("company_id","order_id") REFERENCES "public"."orders"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events__by_id" FOREIGN KEY ("company_id","by_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines__order_id" FOREIGN KEY ("company_id","order_id") REFERENCES "public"."orders"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines__product_id" FOREIGN KEY ("company_id","product_id") REFERENCES "public"."products"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_materials" ADD CONSTRAINT "order_materials__line_id" FOREIGN KEY ("company_id","line_id") REFERENCES "public"."order_lines"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_materials" ADD CONSTRAINT "order_materials__material_id" FOREIGN KEY ("company_id","material_id") REFERENCES "public"."products"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders__customer_id" FOREIGN KEY ("company_id","customer_id") REFERENCES "public"."partners"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders__created_by" FOREIGN KEY ("company_id","created_by") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "production_entries" ADD CONSTRAINT "production_entries__order_id" FOREIGN KEY ("company_id","order_id") REFERENCES "public"."orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "production_entries" ADD CONSTRAINT "production_entries__line_id" FOREIGN KEY ("company_id","line_id") REFERENCES "public"."order_lines"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "production_entries" ADD CONSTRAINT "production_entries__product_id" FOREIGN KEY ("company_id","product_id") REFERENCES "public"."products"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "production_entries" ADD CONSTRAINT "production_entries__site_id" FOREIGN KEY ("company_id","site_id") REFERENCES "public"."sites"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "production_entries" ADD CONSTRAINT "production_entries__by_id" FOREIGN KEY ("company_id","by_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "production_entries" ADD CONSTRAINT "production_entries__voided_by" FOREIGN KEY ("company_id","voided_by") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "production_materials" ADD CONSTRAINT "production_materials__entry_id" FOREIGN KEY ("company_id","entry_id") REFERENCES "public"."production_entries"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "production_materials" ADD CONSTRAINT "production_materials__material_id" FOREIGN KEY ("company_id","material_id") REFERENCES "public"."products"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipe_materials" ADD CONSTRAINT "recipe_materials__product_id" FOREIGN KEY ("company_id","product_id") REFERENCES "public"."products"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipe_materials" ADD CONSTRAINT "recipe_materials__material_id" FOREIGN KEY ("company_id","material_id") REFERENCES "public"."products"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments__receivable_id" FOREIGN KEY ("company_id","receivable_id") REFERENCES "public"."receivables"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments__by_id" FOREIGN KEY ("company_id","by_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receivables" ADD CONSTRAINT "receivables__from_person_id" FOREIGN KEY ("company_id","from_person_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receivables" ADD CONSTRAINT "receivables__from_site_id" FOREIGN KEY ("company_id","from_site_id") REFERENCES "public"."sites"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receivables" ADD CONSTRAINT "receivables__to_person_id" FOREIGN KEY ("company_id","to_person_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receivables" ADD CONSTRAINT "receivables__to_site_id" FOREIGN KEY ("company_id","to_site_id") REFERENCES "public"."sites"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "batch_levels" ADD CONSTRAINT "batch_levels__batch_id" FOREIGN KEY ("company_id","batch_id") REFERENCES "public"."batches"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "batches" ADD CONSTRAINT "batches__product_id" FOREIGN KEY ("company_id","product_id") REFERENCES "public"."products"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "batches" ADD CONSTRAINT "batches__released_by" FOREIGN KEY ("company_id","released_by") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "movement_batches" ADD CONSTRAINT "movement_batches__movement_id" FOREIGN KEY ("company_id","movement_id") REFERENCES "public"."stock_movements"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "movement_batches" ADD CONSTRAINT "movement_batches__batch_id" FOREIGN KEY ("company_id","batch_id") REFERENCES "public"."batches"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_levels" ADD CONSTRAINT "stock_levels__product_id" FOREIGN KEY ("company_id","product_id") REFERENCES "public"."products"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_levels" ADD CONSTRAINT "stock_levels__site_id" FOREIGN KEY ("company_id","site_id") REFERENCES "public"."sites"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements__product_id" FOREIGN KEY ("company_id","product_id") REFERENCES "public"."products"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements__site_id" FOREIGN KEY ("company_id","site_id") REFERENCES "public"."sites"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements__order_id" FOREIGN KEY ("company_id","order_id") REFERENCES "public"."orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements__partner_id" FOREIGN KEY ("company_id","partner_id") REFERENCES "public"."partners"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements__by_id" FOREIGN KEY ("company_id","by_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments__task_id" FOREIGN KEY ("company_id","task_id") REFERENCES "public"."tasks"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments__member_id" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks__created_by" FOREIGN KEY ("company_id","created_by") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "test_results" ADD CONSTRAINT "test_results__product_id" FOREIGN KEY ("company_id","product_id") REFERENCES "public"."products"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "test_results" ADD CONSTRAINT "test_results__order_id" FOREIGN KEY ("company_id","order_id") REFERENCES "public"."orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "test_results" ADD CONSTRAINT "test_results__partner_id" FOREIGN KEY ("company_id","partner_id") REFERENCES "public"."partners"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "test_results" ADD CONSTRAINT "test_results__instrument_id" FOREIGN KEY ("company_id","instrument_id") REFERENCES "public"."instruments"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "test_results" ADD CONSTRAINT "test_results__retest_of" FOREIGN KEY ("company_id","retest_of") REFERENCES "public"."test_results"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "test_results" ADD CONSTRAINT "test_results__tested_by" FOREIGN KEY ("company_id","tested_by") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "test_results" ADD CONSTRAINT "test_results__voided_by" FOREIGN KEY ("company_id","voided_by") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "upload_comments" ADD CONSTRAINT "upload_comments__upload_id" FOREIGN KEY ("company_id","upload_id") REFERENCES "public"."uploads"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "upload_comments" ADD CONSTRAINT "upload_comments__author_id" FOREIGN KEY ("company_id","author_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads__site_id" FOREIGN KEY ("company_id","site_id") REFERENCES "public"."sites"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads__order_id" FOREIGN KEY ("company_id","order_id") REFERENCES "public"."orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads__author_id" FOREIGN KEY ("company_id","author_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "dispatch_lines_company_id_line_id_index" ON "dispatch_lines" USING btree ("company_id","line_id");--> statement-breakpoint
CREATE INDEX "dispatch_lines_company_id_product_id_index" ON "dispatch_lines" USING btree ("company_id","product_id");--> statement-breakpoint
CREATE UNIQUE INDEX "dispatches_serial" ON "dispatches" USING btree ("company_id","year","serial");--> statement-breakpoint
CREATE INDEX "dispatches_by_date" ON "dispatches" USING btree ("company_id","date","id");--> statement-breakpoint
CREATE INDEX "dispatches_by_order" ON "dispatches" USING btree ("company_id","order_id");--> statement-breakpoint
CREATE INDEX "documents_by_folder" ON "documents" USING btree ("company_id","folder_key","title_key","id");--> statement-breakpoint
CREATE INDEX "expenses_by_date" ON "expenses" USING btree ("company_id","date","created_at","id");--> statement-breakpoint
CREATE INDEX "expenses_by_person" ON "expenses" USING btree ("company_id","person_id","date","created_at","id");--> statement-breakpoint
CREATE INDEX "expenses_by_site" ON "expenses" USING btree ("company_id","site_id","date","created_at","id");--> statement-breakpoint
CREATE INDEX "file_links_company_id_record_id_index" ON "file_links" USING btree ("company_id","record_id");--> statement-breakpoint
CREATE INDEX "calibrations_by_date" ON "calibrations" USING btree ("company_id","instrument_id","date","created_at","id");--> statement-breakpoint
CREATE INDEX "instruments_by_due" ON "instruments" USING btree ("company_id","next_due","id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_contact" ON "members" USING btree ("contact","company_id") WHERE status <> 'removed';--> statement-breakpoint
CREATE INDEX "members_user_id_index" ON "members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "order_events_company_id_order_id_index" ON "order_events" USING btree ("company_id","order_id");--> statement-breakpoint
CREATE INDEX "order_lines_company_id_order_id_position_index" ON "order_lines" USING btree ("company_id","order_id","position");--> statement-breakpoint
CREATE INDEX "order_lines_company_id_product_id_index" ON "order_lines" USING btree ("company_id","product_id");--> statement-breakpoint
CREATE INDEX "order_materials_company_id_order_id_index" ON "order_materials" USING btree ("company_id","order_id");--> statement-breakpoint
CREATE INDEX "order_materials_company_id_material_id_index" ON "order_materials" USING btree ("company_id","material_id");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_number" ON "orders" USING btree ("company_id","number_key");--> statement-breakpoint
CREATE INDEX "orders_by_serial" ON "orders" USING btree ("company_id","year","serial");--> statement-breakpoint
CREATE INDEX "orders_open" ON "orders" USING btree ("company_id","created_at","id") WHERE orders.status in ('draft', 'confirmed', 'in_production', 'quality_check');--> statement-breakpoint
CREATE INDEX "orders_by_age" ON "orders" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_status" ON "orders" USING btree ("company_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_customer" ON "orders" USING btree ("company_id","customer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "partners_by_name" ON "partners" USING btree ("company_id","name_key","id");--> statement-breakpoint
CREATE INDEX "production_by_time" ON "production_entries" USING btree ("company_id","at","id");--> statement-breakpoint
CREATE INDEX "production_by_order" ON "production_entries" USING btree ("company_id","order_id");--> statement-breakpoint
CREATE INDEX "production_entries_company_id_line_id_index" ON "production_entries" USING btree ("company_id","line_id");--> statement-breakpoint
CREATE INDEX "production_entries_company_id_product_id_index" ON "production_entries" USING btree ("company_id","product_id");--> statement-breakpoint
CREATE INDEX "production_materials_company_id_material_id_index" ON "production_materials" USING btree ("company_id","material_id");--> statement-breakpoint
CREATE INDEX "products_by_name" ON "products" USING btree ("company_id","name_key","id");--> statement-breakpoint
CREATE UNIQUE INDEX "products_code" ON "products" USING btree ("company_id","code_key");--> statement-breakpoint
CREATE INDEX "recipe_materials_company_id_material_id_index" ON "recipe_materials" USING btree ("company_id","material_id");--> statement-breakpoint
CREATE INDEX "payments_company_id_receivable_id_index" ON "payments" USING btree ("company_id","receivable_id");--> statement-breakpoint
CREATE INDEX "receivables_by_due" ON "receivables" USING btree ("company_id","due_date","id");--> statement-breakpoint
CREATE INDEX "receivables_owed" ON "receivables" USING btree ("company_id","due_date","id") WHERE received_paise < amount_paise;--> statement-breakpoint
CREATE UNIQUE INDEX "sites_name" ON "sites" USING btree ("company_id","name_key");--> statement-breakpoint
CREATE INDEX "batch_levels_in_stock" ON "batch_levels" USING btree ("company_id","product_id","site_id") WHERE quantity > 0;--> statement-breakpoint
CREATE UNIQUE INDEX "batches_number" ON "batches" USING btree ("company_id","product_id","batch_key");--> statement-breakpoint
CREATE INDEX "batches_by_product" ON "batches" USING btree ("company_id","product_id","received_at","id");--> statement-breakpoint
CREATE INDEX "batches_by_age" ON "batches" USING btree ("company_id","received_at","id");--> statement-breakpoint
CREATE INDEX "movement_batches_by_batch" ON "movement_batches" USING btree ("company_id","batch_id");--> statement-breakpoint
CREATE UNIQUE INDEX "stock_movements_by_level" ON "stock_movements" USING btree ("company_id","product_id","site_id","position");--> statement-breakpoint
CREATE INDEX "stock_movements_by_product" ON "stock_movements" USING btree ("company_id","product_id","at","id");--> statement-breakpoint
CREATE INDEX "stock_movements_by_time" ON "stock_movements" USING btree ("company_id","at","id");--> statement-breakpoint
CREATE INDEX "stock_movements_by_order" ON "stock_movements" USING btree ("company_id","order_id","at","id") WHERE order_id is not null;--> statement-breakpoint
CREATE INDEX "stock_movements_by_partner" ON "stock_movements" USING btree ("company_id","partner_id","at","id") WHERE partner_id is not null;--> statement-breakpoint
CREATE INDEX "stock_movements_receipts" ON "stock_movements" USING btree ("company_id","product_id","at") WHERE partner_id is not null and type = 'in';--> statement-breakpoint
CREATE INDEX "stock_movements_by_source" ON "stock_movements" USING btree ("company_id","source_id") WHERE source_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "stock_movements_reversed_once" ON "stock_movements" USING btree ("company_id","reverses_id") WHERE reverses_id is not null;--> statement-breakpoint
CREATE INDEX "assignments_open" ON "assignments" USING btree ("company_id","member_id") WHERE status <> 'done';--> statement-breakpoint
CREATE INDEX "tasks_by_due" ON "tasks" USING btree ("company_id","due_date","id");--> statement-breakpoint
CREATE INDEX "test_results_by_age" ON "test_results" USING btree ("company_id","tested_at","id");--> statement-breakpoint
CREATE INDEX "test_results_by_kind" ON "test_results" USING btree ("company_id","kind","tested_at","id");--> statement-breakpoint
CREATE INDEX "test_results_by_product" ON "test_results" USING btree ("company_id","product_id","tested_at","id");--> statement-breakpoint
CREATE INDEX "test_results_by_batch" ON "test_results" USING btree ("company_id","product_id","batch_key","tested_at");--> statement-breakpoint
CREATE INDEX "test_results_failed" ON "test_results" USING btree ("company_id","tested_at","id") WHERE not overall_pass;--> statement-breakpoint
CREATE INDEX "test_results_retests" ON "test_results" USING btree ("company_id","retest_of") WHERE retest_of is not null;--> statement-breakpoint
CREATE INDEX "test_results_by_order" ON "test_results" USING btree ("company_id","order_id","tested_at","id");--> statement-breakpoint
CREATE INDEX "test_results_by_partner" ON "test_results" USING btree ("company_id","partner_id","tested_at","id");--> statement-breakpoint
CREATE INDEX "upload_comments_by_upload" ON "upload_comments" USING btree ("company_id","upload_id","received_at","id");--> statement-breakpoint
CREATE INDEX "uploads_by_day" ON "uploads" USING btree ("company_id","date","at","id");--> statement-breakpoint
CREATE INDEX "uploads_by_site" ON "uploads" USING btree ("company_id","site_id","date","at","id");--> statement-breakpoint
CREATE INDEX "uploads_by_order" ON "uploads" USING btree ("company_id","order_id","date","at","id");--> statement-breakpoint
CREATE INDEX "uploads_by_author" ON "uploads" USING btree ("company_id","author_id","date","at","id");