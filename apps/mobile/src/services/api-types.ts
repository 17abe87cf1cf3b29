// Made by `npm run generate`, from the schemas of the API’s routes.
export interface paths {
  "/health": {
    parameters: {
    };
    get: {
      parameters: {
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["health"];
          };
        };
      };
    };
  };
  "/auth/register": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            email: string;
            password: string;
            deviceId?: string;
          };
        };
      };
      responses: {
        201: {
          content: {
            "application/json": components["schemas"]["session"];
          };
        };
      };
    };
  };
  "/auth/login": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            email: string;
            password: string;
            deviceId?: string;
          };
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["session"];
          };
        };
      };
    };
  };
  "/auth/logout": {
    parameters: {
    };
    post: {
      parameters: {
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["acknowledged"];
          };
        };
      };
    };
  };
  "/me/other-sessions": {
    parameters: {
    };
    delete: {
      parameters: {
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["acknowledged"];
          };
        };
      };
    };
  };
  "/me/password": {
    parameters: {
    };
    put: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            currentPassword: string;
            password: string;
            deviceId?: string;
          };
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["acknowledged"];
          };
        };
      };
    };
  };
  "/auth/reset": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["resetInput"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["acknowledged"];
          };
        };
      };
    };
  };
  "/auth/reset/confirm": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            email: string;
            code: string;
            password: string;
            deviceId?: string;
          };
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["session"];
          };
        };
      };
    };
  };
  "/auth/confirm": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["confirmInput"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["acknowledged"];
          };
        };
      };
    };
  };
  "/auth/confirm/resend": {
    parameters: {
    };
    post: {
      parameters: {
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["acknowledged"];
          };
        };
      };
    };
  };
  "/account": {
    parameters: {
    };
    delete: {
      parameters: {
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["acknowledged"];
          };
        };
      };
    };
  };
  "/me": {
    parameters: {
    };
    get: {
      parameters: {
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["me"];
          };
        };
      };
    };
  };
  "/me/profile": {
    parameters: {
    };
    put: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["businessProfileInput"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["businessProfile"] | null;
          };
        };
      };
    };
    patch: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            companyName?: string;
            roleTitle?: string;
            companyType?: "production" | "agency" | "brand" | "independent" | "other";
            city?: string;
            geo?: {
              lat: number;
              lng: number;
            };
            logoPath?: string | null;
            website?: string | null;
            bio?: string;
          };
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["businessProfile"] | null;
          };
        };
      };
    };
  };
  "/me/notify-prefs": {
    parameters: {
    };
    put: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            applications?: boolean;
            responses?: boolean;
            messages?: boolean;
          };
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["notifyPrefs"];
          };
        };
      };
    };
  };
  "/me/mail-digest": {
    parameters: {
    };
    put: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["mailDigestInput"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["acknowledged"];
          };
        };
      };
    };
  };
  "/me/push-token": {
    parameters: {
    };
    put: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            token: string;
          };
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["acknowledged"];
          };
        };
      };
    };
  };
  "/unsubscribe": {
    parameters: {
    };
    get: {
      parameters: {
        query: {
          key: string;
        };
      };
      responses: {
        200: {
          content: {
            "text/html": string;
          };
        };
      };
    };
    post: {
      parameters: {
        query: {
          key: string;
        };
      };
      responses: {
        200: {
          content: {
            "text/html": string;
          };
        };
      };
    };
  };
  "/categories": {
    parameters: {
    };
    get: {
      parameters: {
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["openCallPage"];
          };
        };
      };
    };
  };
  "/languages": {
    parameters: {
    };
    get: {
      parameters: {
      };
      responses: {
        200: {
          content: {
            "application/json": {
              items: components["schemas"]["language"][];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
  };
  "/cities": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
          q?: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": {
              items: components["schemas"]["city"][];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
  };
  "/cities/nearest": {
    parameters: {
    };
    get: {
      parameters: {
        query: {
          lat: number;
          lng: number;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["city"];
          };
        };
      };
    };
  };
  "/media": {
    parameters: {
    };
    post: {
      parameters: {
      };
      responses: {
        201: {
          content: {
            "application/json": components["schemas"]["uploadedMedia"];
          };
        };
      };
    };
  };
  "/media/{name}": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          artist?: string;
        };
        path: {
          name: string;
        };
      };
      responses: {
        200: {
        };
      };
    };
  };
  "/artists/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          lat?: number;
          lng?: number;
        };
        path: {
          id: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["artistProfile"];
          };
        };
      };
    };
  };
  "/artists/{id}/annotation": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["annotation"];
          };
        };
      };
    };
    patch: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["annotationChange"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["annotation"];
          };
        };
      };
    };
  };
  "/tags": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": {
              items: components["schemas"]["tagCount"][];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
  };
  "/tags/bulk": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["bulkTagging"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["acknowledged"];
          };
        };
      };
    };
  };
  "/artists": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          q?: string;
          category?: string;
          gender?: string;
          exp?: string;
          lang?: string;
          langMode?: "any" | "all";
          skills?: string;
          ageMin?: number;
          ageMax?: number;
          heightMin?: number;
          heightMax?: number;
          lat?: number;
          lng?: number;
          radiusKm?: number;
          near?: string;
          prefer?: string;
          preferLang?: string;
          credit?: string;
          like?: string;
          tag?: string;
          sort?: "relevance" | "distance" | "recent";
          notContactedFor?: string;
          page?: number;
          pageSize?: number;
          after?: string;
          facets?: string;
          nearMisses?: string;
          newSince?: string;
          newOnly?: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["searchResults"];
          };
        };
      };
    };
  };
  "/artists/suggest": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          q?: string;
          category?: string;
          gender?: string;
          exp?: string;
          lang?: string;
          langMode?: "any" | "all";
          skills?: string;
          ageMin?: number;
          ageMax?: number;
          heightMin?: number;
          heightMax?: number;
          lat?: number;
          lng?: number;
          radiusKm?: number;
          near?: string;
          prefer?: string;
          preferLang?: string;
          credit?: string;
          like?: string;
          tag?: string;
          sort?: "relevance" | "distance" | "recent";
          notContactedFor?: string;
          text?: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["suggestions"];
          };
        };
      };
    };
  };
  "/artists/gone": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["goneRequest"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["goneArtists"];
          };
        };
      };
    };
  };
  "/artists/interpret": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          text?: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["briefReading"];
          };
        };
      };
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["briefRequest"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["briefReading"];
          };
        };
      };
    };
  };
  "/skills/read": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["skillsRequest"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["skillsReading"];
          };
        };
      };
    };
  };
  "/breakdowns/read": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            text: string;
          };
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["breakdownReading"];
          };
        };
      };
    };
  };
  "/saved-searches": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": {
              items: components["schemas"]["savedSearch"][];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["savedSearchInput"];
        };
      };
      responses: {
        201: {
          content: {
            "application/json": components["schemas"]["savedSearch"];
          };
        };
      };
    };
  };
  "/saved-searches/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["savedSearch"];
          };
        };
      };
    };
    delete: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["acknowledged"];
          };
        };
      };
    };
    patch: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["savedSearchChange"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["savedSearch"];
          };
        };
      };
    };
  };
  "/notifications/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["notification"];
          };
        };
      };
    };
    patch: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["notificationChange"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["notification"];
          };
        };
      };
    };
  };
  "/notifications": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["threadPage"];
          };
        };
      };
    };
    patch: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["notificationsChange"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["acknowledged"];
          };
        };
      };
    };
  };
  "/me/events": {
    parameters: {
    };
    get: {
      parameters: {
      };
      responses: {
        200: {
          content: {
            "text/event-stream": string;
          };
        };
      };
    };
  };
  "/threads/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["thread"];
          };
        };
      };
    };
    patch: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["threadChange"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["thread"];
          };
        };
      };
    };
  };
  "/threads": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
          artistId?: string;
          unread?: "true";
        };
      };
      responses: {
        200: {
          content: {
            "application/json": {
              items: components["schemas"]["thread"][];
              total: number;
              page: number;
              pageSize: number;
              unread: number;
            };
          };
        };
      };
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["threadInput"];
        };
      };
      responses: {
        201: {
          content: {
            "application/json": components["schemas"]["thread"];
          };
        };
      };
    };
  };
  "/messages/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["message"];
          };
        };
      };
    };
  };
  "/messages": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
          threadId?: string;
          artistId?: string;
          fromMessageId?: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": {
              items: components["schemas"]["message"][];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["messageInput"];
        };
      };
      responses: {
        201: {
          content: {
            "application/json": components["schemas"]["message"];
          };
        };
      };
    };
  };
  "/messages/bulk": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["messageBulkInput"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["candidateOutcomes"];
          };
        };
      };
    };
  };
  "/projects/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["project"];
          };
        };
      };
    };
    delete: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["acknowledged"];
          };
        };
      };
    };
    patch: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["projectChange"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["project"];
          };
        };
      };
    };
  };
  "/projects": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
          status?: "draft" | "active" | "archived";
        };
      };
      responses: {
        200: {
          content: {
            "application/json": {
              items: components["schemas"]["project"][];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["projectInput"];
        };
      };
      responses: {
        201: {
          content: {
            "application/json": components["schemas"]["project"];
          };
        };
      };
    };
  };
  "/calls/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["castingCall"];
          };
        };
      };
    };
    delete: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["acknowledged"];
          };
        };
      };
    };
    patch: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["callChange"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["castingCall"];
          };
        };
      };
    };
  };
  "/calls": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
          projectId?: string;
          status?: "draft" | "published" | "closed";
        };
      };
      responses: {
        200: {
          content: {
            "application/json": {
              items: components["schemas"]["castingCall"][];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["newCall"];
        };
      };
      responses: {
        201: {
          content: {
            "application/json": components["schemas"]["castingCall"];
          };
        };
      };
    };
  };
  "/calls/{id}/copy": {
    parameters: {
    };
    post: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        201: {
          content: {
            "application/json": components["schemas"]["castingCall"];
          };
        };
      };
    };
  };
  "/calls/drafts": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["draftsInput"];
        };
      };
      responses: {
        201: {
          content: {
            "application/json": components["schemas"]["project"];
          };
        };
      };
    };
  };
  "/applications/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["application"];
          };
        };
      };
    };
    patch: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["withdrawal"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["application"];
          };
        };
      };
    };
  };
  "/applications": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
          callId?: string;
          projectId?: string;
          artistId?: string;
          status?: "new" | "viewed" | "shortlisted" | "rejected" | "withdrawn";
          from?: string;
          to?: string;
          sort?: "newest" | "distance";
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["requestPage"];
          };
        };
      };
    };
  };
  "/applications/bulk": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["applicationBulkChange"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["candidateOutcomes"];
          };
        };
      };
    };
  };
  "/shortlist/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["shortlistEntry"];
          };
        };
      };
    };
    delete: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["acknowledged"];
          };
        };
      };
    };
    patch: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["shortlistChange"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["shortlistEntry"];
          };
        };
      };
    };
  };
  "/shortlist": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
          projectId?: string;
          callId?: string;
          artistId?: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": {
              items: components["schemas"]["shortlistEntry"][];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["shortlistInput"];
        };
      };
      responses: {
        201: {
          content: {
            "application/json": components["schemas"]["shortlistEntry"];
          };
        };
      };
    };
  };
  "/shortlist/bulk": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["shortlistBulkInput"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["candidateOutcomes"];
          };
        };
      };
    };
  };
  "/invites/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["invite"];
          };
        };
      };
    };
    delete: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["acknowledged"];
          };
        };
      };
    };
    patch: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": {
            status: "cancelled";
          };
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["invite"];
          };
        };
      };
    };
  };
  "/invites": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
          projectId?: string;
          callId?: string;
          artistId?: string;
          status?: "sent" | "accepted" | "declined" | "expired" | "cancelled";
          answered?: "true";
        };
      };
      responses: {
        200: {
          content: {
            "application/json": {
              items: components["schemas"]["invite"][];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["inviteInput"];
        };
      };
      responses: {
        201: {
          content: {
            "application/json": components["schemas"]["invite"];
          };
        };
      };
    };
  };
  "/invites/bulk": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["inviteBulkInput"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["candidateOutcomes"];
          };
        };
      };
    };
  };
  "/requests/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["artistRequest"];
          };
        };
      };
    };
    patch: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": {
            status: "cancelled";
          };
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["artistRequest"];
          };
        };
      };
    };
  };
  "/requests": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
          projectId?: string;
          callId?: string;
          artistId?: string;
          status?: "sent" | "answered" | "declined" | "cancelled";
        };
      };
      responses: {
        200: {
          content: {
            "application/json": {
              items: components["schemas"]["artistRequest"][];
              total: number;
              page: number;
              pageSize: number;
              counts: {
                sent: number;
                answered: number;
                declined: number;
                cancelled: number;
              };
            };
          };
        };
      };
    };
    patch: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["requestsSeen"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["acknowledged"];
          };
        };
      };
    };
  };
  "/requests/bulk": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["requestBulkInput"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["candidateOutcomes"];
          };
        };
      };
    };
  };
  "/requests/reminders": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["reminderInput"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["reminderOutcome"];
          };
        };
      };
    };
  };
  "/requests/{id}/files/{name}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
          name: string;
        };
      };
      responses: {
        200: {
        };
      };
    };
  };
  "/slots/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["slotWithOverlaps"];
          };
        };
      };
    };
    delete: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["acknowledged"];
          };
        };
      };
    };
    patch: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["slotChange"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["slotWithOverlaps"];
          };
        };
      };
    };
  };
  "/slots": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
          projectId?: string;
          callId?: string;
          artistId?: string;
          status?: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
          withoutCancelled?: "true";
          from?: string;
          to?: string;
          when?: "upcoming" | "future" | "past";
        };
      };
      responses: {
        200: {
          content: {
            "application/json": {
              items: components["schemas"]["slot"][];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["slotInput"];
        };
      };
      responses: {
        201: {
          content: {
            "application/json": components["schemas"]["slotWithOverlaps"];
          };
        };
      };
    };
  };
  "/slots/overlaps": {
    parameters: {
    };
    get: {
      parameters: {
        query: {
          page?: number;
          pageSize?: number;
          start: string;
          durationMin: number;
          exceptId?: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": {
              items: components["schemas"]["slot"][];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
  };
  "/audition-days/preview": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["auditionDayInput"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["auditionDayPlan"];
          };
        };
      };
    };
  };
  "/audition-days": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["auditionDayInput"];
        };
      };
      responses: {
        201: {
          content: {
            "application/json": components["schemas"]["auditionDayPlan"];
          };
        };
      };
    };
  };
  "/audition-days/delay": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["delayInput"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["candidateOutcomes"];
          };
        };
      };
    };
  };
  "/calls/{id}/regrets": {
    parameters: {
    };
    post: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["regretsInput"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["regretsOutcome"];
          };
        };
      };
    };
  };
  "/me/wordings": {
    parameters: {
    };
    get: {
      parameters: {
      };
      responses: {
        200: {
          content: {
            "application/json": {
              callback?: string;
              hold?: string;
              offered?: string;
              booked?: string;
              released?: string;
              rejected?: string;
              regrets?: string;
            };
          };
        };
      };
    };
    patch: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": {
            callback?: string;
            hold?: string;
            offered?: string;
            booked?: string;
            released?: string;
            rejected?: string;
            regrets?: string;
          };
        };
      };
      responses: {
        200: {
          content: {
            "application/json": {
              callback?: string;
              hold?: string;
              offered?: string;
              booked?: string;
              released?: string;
              rejected?: string;
              regrets?: string;
            };
          };
        };
      };
    };
  };
  "/pipeline/export.csv": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          projectId?: string;
          callId?: string;
          artistId?: string;
          stage?: string;
          answered?: "true";
          rating?: string;
          sort?: "activity" | "waiting" | "distance" | "name" | "votes";
          timeZone?: string;
        };
      };
      responses: {
        200: {
          content: {
            "text/csv": string;
          };
        };
      };
    };
  };
  "/me/calendar-link": {
    parameters: {
    };
    get: {
      parameters: {
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["currentCalendarLink"];
          };
        };
      };
    };
    post: {
      parameters: {
      };
      responses: {
        201: {
          content: {
            "application/json": {
              url: string;
            };
          };
        };
      };
    };
    delete: {
      parameters: {
      };
      responses: {
        204: {
        };
      };
    };
  };
  "/calendar/{token}.ics": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          token: string;
        };
      };
      responses: {
        200: {
          content: {
            "text/calendar": string;
          };
        };
      };
    };
  };
  "/dashboard": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          timeZone?: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["dashboard"];
          };
        };
      };
    };
  };
  "/dashboard/counts": {
    parameters: {
    };
    get: {
      parameters: {
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["dashboardCounts"];
          };
        };
      };
    };
  };
  "/dashboard/calls": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": {
              items: components["schemas"]["openCall"][];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
  };
  "/dashboard/needs": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
          kind?: "dropout" | "unread_reply" | "accepted_invite" | "declined_slot" | "new_answers" | "new_applications" | "undecided" | "standing_decision" | "expiring_invite" | "closing_call";
        };
      };
      responses: {
        200: {
          content: {
            "application/json": {
              items: components["schemas"]["need"][];
              total: number;
              page: number;
              pageSize: number;
              counts: {
                dropout: number;
                unread_reply: number;
                accepted_invite: number;
                declined_slot: number;
                new_answers: number;
                new_applications: number;
                undecided: number;
                standing_decision: number;
                expiring_invite: number;
                closing_call: number;
              };
            };
          };
        };
      };
    };
  };
  "/dashboard/find": {
    parameters: {
    };
    get: {
      parameters: {
        query: {
          q: string;
          kind?: "person" | "call" | "project" | "note" | "candidate" | "thread" | "slot" | "invite" | "application";
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["finderResults"];
          };
        };
      };
    };
  };
  "/dashboard/running-order": {
    parameters: {
    };
    get: {
      parameters: {
        query: {
          from: string;
          to: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["runningOrder"];
          };
        };
      };
    };
  };
  "/dashboard/history": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["historyInput"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["artistHistories"];
          };
        };
      };
    };
  };
  "/pipeline/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["candidateDetail"];
          };
        };
      };
    };
    patch: {
      parameters: {
        path: {
          id: string;
        };
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["candidateChange"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["candidateDetail"];
          };
        };
      };
    };
  };
  "/pipeline": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
          projectId?: string;
          callId?: string;
          artistId?: string;
          stage?: string;
          answered?: "true";
          rating?: string;
          sort?: "activity" | "waiting" | "distance" | "name" | "votes";
        };
      };
      responses: {
        200: {
          content: {
            "application/json": {
              items: components["schemas"]["pipelineRow"][];
              total: number;
              page: number;
              pageSize: number;
              counts: {
                applied: number;
                shortlisted: number;
                invited: number;
                accepted: number;
                scheduled: number;
                auditioned: number;
                callback: number;
                hold: number;
                offered: number;
                booked: number;
                declined: number;
                rejected: number;
                released: number;
              };
            };
          };
        };
      };
    };
  };
  "/pipeline/bulk": {
    parameters: {
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["candidateBulkChange"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": {
              results: {
                id: string;
                ok: boolean;
                code?: string;
              }[];
            };
          };
        };
      };
    };
  };
  "/pipeline/board": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          pageSize?: number;
          projectId?: string;
          callId?: string;
          artistId?: string;
          answered?: "true";
          rating?: string;
          sort?: "activity" | "waiting" | "distance" | "name" | "votes";
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["pipelineBoard"];
          };
        };
      };
    };
  };
  "/projects/{id}/cast": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["castBoard"];
          };
        };
      };
    };
  };
  "/review-links/{id}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["reviewLink"];
          };
        };
      };
    };
    delete: {
      parameters: {
        path: {
          id: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["acknowledged"];
          };
        };
      };
    };
  };
  "/review-links": {
    parameters: {
    };
    get: {
      parameters: {
        query?: {
          page?: number;
          pageSize?: number;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": {
              items: components["schemas"]["reviewLink"][];
              total: number;
              page: number;
              pageSize: number;
            };
          };
        };
      };
    };
    post: {
      parameters: {
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["reviewLinkInput"];
        };
      };
      responses: {
        201: {
          content: {
            "application/json": components["schemas"]["reviewLink"];
          };
        };
      };
    };
  };
  "/review/{token}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          token: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["sharedReview"];
          };
        };
      };
    };
  };
  "/review/{token}/visits": {
    parameters: {
    };
    post: {
      parameters: {
        path: {
          token: string;
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["reviewVisit"];
          };
        };
      };
    };
  };
  "/review/{token}/votes": {
    parameters: {
    };
    post: {
      parameters: {
        path: {
          token: string;
        };
      };
      requestBody: {
        content: {
          "application/json": components["schemas"]["voteInput"];
        };
      };
      responses: {
        200: {
          content: {
            "application/json": components["schemas"]["acknowledged"];
          };
        };
      };
    };
  };
  "/review/{token}/files/{name}": {
    parameters: {
    };
    get: {
      parameters: {
        path: {
          token: string;
          name: string;
        };
      };
      responses: {
        200: {
        };
      };
    };
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    registerInput: {
      email: string;
      password: string;
    };
    health: {
      status: "ok";
      demo: components["schemas"]["registerInput"] | null;
    };
    session: {
      token: string;
    };
    acknowledged: {
      ok: true;
    };
    resetInput: {
      email: string;
    };
    confirmInput: {
      code: string;
    };
    notifyPrefs: {
      applications: boolean;
      responses: boolean;
      messages: boolean;
    };
    geo: {
      lat: number;
      lng: number;
    };
    businessProfile: {
      recruiterId: string;
      companyName: string;
      roleTitle: string;
      companyType: "production" | "agency" | "brand" | "independent" | "other";
      city: string;
      geo: components["schemas"]["geo"];
      logoPath: string | null;
      logoUrl: string | null;
      website: string | null;
      bio: string;
      complete: boolean;
    };
    me: {
      id: string;
      authUid: string;
      email: string;
      emailConfirmed: boolean;
      createdAt: string;
      pushTokens: string[];
      notifyPrefs: components["schemas"]["notifyPrefs"];
      mailDigest: {
        enabled: boolean;
        available: boolean;
      };
      status: "active" | "deleted";
      profile: components["schemas"]["businessProfile"] | null;
    };
    businessProfileInput: {
      companyName: string;
      roleTitle: string;
      companyType: "production" | "agency" | "brand" | "independent" | "other";
      city: string;
      geo: {
        lat: number;
        lng: number;
      };
      logoPath?: string | null;
      website?: string | null;
      bio?: string;
    };
    mailDigestInput: {
      enabled: boolean;
    };
    category: {
      id: string;
      name: string;
      order: number;
    };
    openCallPage: {
      items: components["schemas"]["category"][];
      total: number;
      page: number;
      pageSize: number;
    };
    language: {
      code: string;
      name: string;
    };
    city: {
      name: string;
      region: string;
      country: string;
      geo: components["schemas"]["geo"];
      timeZone: string;
    };
    uploadedMedia: {
      path: string;
      url: string;
      durationSec?: number;
    };
    credit: {
      title: string;
      role: string;
      year: number;
    };
    artistProfile: {
      id: string;
      stageName: string;
      categories: string[];
      gender: "female" | "male" | "non_binary" | "undisclosed";
      age: number;
      heightCm: number | null;
      languages: string[];
      skills: string[];
      experience: "new" | "mid" | "pro";
      city: string;
      photoUrl: string | null;
      hasReel: boolean;
      lastActiveAt: string;
      distanceKm: number | null;
      birthYear: number;
      photoFullUrl: string | null;
      portfolio: {
        url: string;
        thumbUrl: string;
        caption: string;
      }[];
      reels: {
        url: string;
        thumbUrl: string | null;
        durationSec: number;
      }[];
      credits: components["schemas"]["credit"][];
    };
    annotation: {
      tags: string[];
      note: string;
    };
    annotationChange: {
      note?: string;
      addTags?: string[];
      removeTags?: string[];
    };
    tagCount: {
      value: string;
      count: number;
    };
    bulkTagging: {
      addTags?: string[];
      removeTags?: string[];
      artistIds: string[];
    };
    searchHit: {
      id: string;
      stageName: string;
      categories: string[];
      gender: "female" | "male" | "non_binary" | "undisclosed";
      age: number;
      heightCm: number | null;
      languages: string[];
      skills: string[];
      experience: "new" | "mid" | "pro";
      city: string;
      photoUrl: string | null;
      hasReel: boolean;
      lastActiveAt: string;
      distanceKm: number | null;
      matched: {
        skills: string[];
        languages: string[];
        wishes?: {
          skills: string[];
          languages: string[];
          met: number;
          of: number;
        };
        credits?: components["schemas"]["credit"][];
      };
      tags?: string[];
      isNew?: boolean;
    };
    runningOrderQuery: {
      from: string;
      to: string;
    };
    searchFacets: {
      category: components["schemas"]["tagCount"][];
      gender: components["schemas"]["tagCount"][];
      exp: components["schemas"]["tagCount"][];
      lang: components["schemas"]["tagCount"][];
      skills: components["schemas"]["tagCount"][];
      tag?: components["schemas"]["tagCount"][];
      near?: components["schemas"]["tagCount"][];
      prefer?: components["schemas"]["tagCount"][];
      preferLang?: components["schemas"]["tagCount"][];
    };
    searchParams: {
      q?: string;
      category?: string;
      gender?: string;
      exp?: string;
      lang?: string;
      langMode?: "any" | "all";
      skills?: string;
      ageMin?: number;
      ageMax?: number;
      heightMin?: number;
      heightMax?: number;
      lat?: number;
      lng?: number;
      radiusKm?: number;
      near?: string;
      prefer?: string;
      preferLang?: string;
      credit?: string;
      like?: string;
      tag?: string;
      sort?: "relevance" | "distance" | "recent";
      notContactedFor?: string;
    };
    relaxation: {
      label: string;
      params: components["schemas"]["searchParams"];
      total: number;
    };
    nearMiss: {
      id: string;
      stageName: string;
      categories: string[];
      gender: "female" | "male" | "non_binary" | "undisclosed";
      age: number;
      heightCm: number | null;
      languages: string[];
      skills: string[];
      experience: "new" | "mid" | "pro";
      city: string;
      photoUrl: string | null;
      hasReel: boolean;
      lastActiveAt: string;
      distanceKm: number | null;
      matched: {
        skills: string[];
        languages: string[];
        wishes?: {
          skills: string[];
          languages: string[];
          met: number;
          of: number;
        };
        credits?: components["schemas"]["credit"][];
      };
      tags?: string[];
      isNew?: boolean;
      lacks: {
        filter: "radiusKm" | "height" | "age" | "exp" | "lang" | "credit" | "skills";
        label: string;
      };
    };
    searchResults: {
      items: components["schemas"]["searchHit"][];
      total: number;
      page: number;
      pageSize: number;
      next: string | null;
      corrections: components["schemas"]["runningOrderQuery"][];
      facets?: components["schemas"]["searchFacets"];
      relax?: components["schemas"]["relaxation"][];
      nearMisses?: components["schemas"]["nearMiss"][];
      like?: {
        id: string;
        stageName: string;
      };
      newTotal?: number;
    };
    artistCard: {
      id: string;
      stageName: string;
      categories: string[];
      gender: "female" | "male" | "non_binary" | "undisclosed";
      age: number;
      heightCm: number | null;
      languages: string[];
      skills: string[];
      experience: "new" | "mid" | "pro";
      city: string;
      photoUrl: string | null;
      hasReel: boolean;
      lastActiveAt: string;
      distanceKm: number | null;
    };
    suggestions: {
      artists: components["schemas"]["artistCard"][];
      skills: components["schemas"]["tagCount"][];
      categories: components["schemas"]["tagCount"][];
      cities: components["schemas"]["city"][];
      corrections: components["schemas"]["runningOrderQuery"][];
    };
    goneRequest: {
      ids: string[];
    };
    goneArtists: {
      gone: string[];
    };
    evidence: {
      field: "category" | "gender" | "age" | "height" | "exp" | "lang" | "place" | "skills" | "q" | "credit" | "prefer" | "preferLang" | "sort";
      value: string;
      words: string;
    };
    briefReading: {
      params: components["schemas"]["searchParams"];
      places: components["schemas"]["city"][];
      evidence: components["schemas"]["evidence"][];
      place: components["schemas"]["city"] | null;
      nearMeKm: number | null;
      ignored: string[];
      corrections: components["schemas"]["runningOrderQuery"][];
      roleCount: number;
    };
    briefRequest: {
      text?: string;
    };
    skillsRequest: {
      skills?: string[];
      niceSkills?: string[];
    };
    skillsReading: {
      skills: string;
      prefer: string;
    };
    callFromNotice: {
      title: string;
      categoryId?: string;
      description: string;
      gender: "any" | "female" | "male" | "non_binary" | "undisclosed";
      ageMin: number;
      ageMax: number;
      heightMin?: number;
      heightMax?: number;
      languages: string[];
      langMode: "any" | "all";
      skills: string[];
      niceSkills: string[];
      city?: string;
      geo?: components["schemas"]["geo"];
      mode: "in_person" | "remote";
      payNote?: string;
      deadline?: string;
      workStart?: string;
      workEnd?: string;
      openings: number;
    };
    breakdownRole: {
      params: components["schemas"]["searchParams"];
      places: components["schemas"]["city"][];
      evidence: components["schemas"]["evidence"][];
      title: string;
      openings: number;
      call: components["schemas"]["callFromNotice"];
    };
    breakdownReading: {
      title: string | null;
      roles: components["schemas"]["breakdownRole"][];
    };
    savedSearch: {
      id: string;
      name: string;
      params: components["schemas"]["searchParams"];
      placeName: string | null;
      nearNames: string[];
      callId: string | null;
      nearMe: boolean;
      createdAt: string;
      lastOpenedAt: string;
      newMatches: number;
    };
    savedSearchInput: {
      name: string;
      params: {
        q?: string;
        category?: string;
        gender?: string;
        exp?: string;
        lang?: string;
        langMode?: "any" | "all";
        skills?: string;
        ageMin?: number;
        ageMax?: number;
        heightMin?: number;
        heightMax?: number;
        lat?: number;
        lng?: number;
        radiusKm?: number;
        near?: string;
        prefer?: string;
        preferLang?: string;
        credit?: string;
        like?: string;
        tag?: string;
        sort?: "relevance" | "distance" | "recent";
        notContactedFor?: string;
      };
      placeName?: string | null;
      nearNames?: string[];
      callId?: string | null;
      nearMe?: boolean;
    };
    savedSearchChange: {
      name?: string;
      opened?: true;
    };
    notification: {
      id: string;
      recruiterId: string;
      kind: "application" | "invite_response" | "slot_response" | "request_response" | "message";
      refType: "application" | "invite" | "slot" | "request" | "thread";
      refId: string;
      text: string;
      createdAt: string;
      read: boolean;
    };
    notificationChange: {
      read: true;
    };
    threadPage: {
      items: components["schemas"]["notification"][];
      total: number;
      page: number;
      pageSize: number;
      unread: number;
    };
    notificationsChange: {
      read: true;
      refId?: string;
    };
    message: {
      id: string;
      threadId: string;
      senderRole: "recruiter" | "artist";
      body: string;
      sentAt: string;
      readAt: string | null;
    };
    thread: {
      id: string;
      recruiterId: string;
      artistId: string;
      artist: components["schemas"]["artistCard"] | null;
      lastMessageAt: string;
      lastMessage: components["schemas"]["message"] | null;
      unreadForRecruiter: number;
    };
    threadChange: {
      unreadForRecruiter: 0;
    };
    threadInput: {
      artistId: string;
    };
    messageInput: {
      artistId: string;
      body: string;
    };
    messageBulkInput: {
      artistIds: string[];
      body: string;
      callId?: string | null;
    };
    candidateOutcomes: {
      results: {
        artistId: string;
        ok: boolean;
        code?: string;
      }[];
    };
    project: {
      id: string;
      recruiterId: string;
      title: string;
      description: string;
      status: "draft" | "active" | "archived";
      createdAt: string;
      updatedAt: string;
      callCount: number;
      openCallCount: number;
      shortlistCount: number;
    };
    projectChange: {
      title?: string;
      description?: string;
      status?: "draft" | "active" | "archived";
    };
    projectInput: {
      title: string;
      description?: string;
    };
    castingCall: {
      id: string;
      projectId: string;
      projectTitle: string;
      recruiterId: string;
      title: string;
      categoryId: string;
      description: string;
      gender: "any" | "female" | "male" | "non_binary" | "undisclosed";
      ageMin: number;
      ageMax: number;
      languages: string[];
      langMode: "any" | "all";
      skills: string[];
      niceSkills: string[];
      heightMin: number | null;
      heightMax: number | null;
      workStart: string | null;
      workEnd: string | null;
      listed: boolean;
      geo: components["schemas"]["geo"];
      city: string;
      mode: "in_person" | "remote";
      payNote: string | null;
      deadline: string;
      timeZone: string;
      closesAt: string;
      openings: number;
      status: "draft" | "published" | "closed";
      applicationCount: number;
      createdAt: string;
    };
    callChange: {
      title?: string;
      categoryId?: string;
      description?: string;
      gender?: "any" | "female" | "male" | "non_binary" | "undisclosed";
      ageMin?: number;
      ageMax?: number;
      languages?: string[];
      langMode?: "any" | "all";
      skills?: string[];
      niceSkills?: string[];
      heightMin?: number | null;
      heightMax?: number | null;
      workStart?: string | null;
      workEnd?: string | null;
      listed?: boolean;
      geo?: {
        lat: number;
        lng: number;
      };
      city?: string;
      mode?: "in_person" | "remote";
      payNote?: string | null;
      deadline?: string;
      openings?: number;
      status?: "draft" | "published" | "closed";
    };
    newCall: {
      projectId: string;
      title: string;
      categoryId: string;
      description?: string;
      gender: "any" | "female" | "male" | "non_binary" | "undisclosed";
      ageMin: number;
      ageMax: number;
      languages?: string[];
      langMode?: "any" | "all";
      skills?: string[];
      niceSkills?: string[];
      heightMin?: number | null;
      heightMax?: number | null;
      workStart?: string | null;
      workEnd?: string | null;
      listed?: boolean;
      geo: {
        lat: number;
        lng: number;
      };
      city: string;
      mode: "in_person" | "remote";
      payNote?: string | null;
      deadline: string;
      openings: number;
      publish?: boolean;
    };
    roleInput: {
      title: string;
      categoryId: string;
      description?: string;
      gender: "any" | "female" | "male" | "non_binary" | "undisclosed";
      ageMin: number;
      ageMax: number;
      languages?: string[];
      langMode?: "any" | "all";
      skills?: string[];
      niceSkills?: string[];
      heightMin?: number | null;
      heightMax?: number | null;
      workStart?: string | null;
      workEnd?: string | null;
      listed?: boolean;
      geo: {
        lat: number;
        lng: number;
      };
      city: string;
      mode: "in_person" | "remote";
      payNote?: string | null;
      deadline: string;
      openings: number;
    };
    draftsInput: {
      projectId?: string;
      projectTitle?: string;
      calls: components["schemas"]["roleInput"][];
    };
    application: {
      id: string;
      callId: string | null;
      callTitle: string;
      artistId: string;
      artist: components["schemas"]["artistCard"] | null;
      candidate: {
        openInvite: {
          id: string;
          status: "sent" | "accepted";
        } | null;
        openRequests: number;
        futureSlots: {
          id: string;
          type: "audition" | "interview";
          start: string;
          durationMin: number;
          status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
        }[];
        id: string;
        stage: ("applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released") | null;
      } | null;
      recruiterId: string;
      coverNote: string;
      misses: string[];
      createdAt: string;
      status: "new" | "viewed" | "shortlisted" | "rejected" | "withdrawn";
      distanceKm: number | null;
    };
    withdrawal: {
      status: "new" | "viewed" | "shortlisted" | "rejected" | "withdrawn";
    };
    requestPage: {
      items: components["schemas"]["application"][];
      total: number;
      page: number;
      pageSize: number;
      counts: {
        new: number;
        viewed: number;
        shortlisted: number;
        rejected: number;
        withdrawn: number;
      };
    };
    applicationBulkChange: {
      applicationIds: string[];
      status: "rejected";
    };
    shortlistEntry: {
      id: string;
      projectId: string;
      artistId: string;
      artist: components["schemas"]["artistCard"] | null;
      callIds: string[];
      candidates: {
        id: string;
        callId: string;
        callTitle: string;
        stage: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
      }[];
      note: string;
      addedAt: string;
    };
    shortlistChange: {
      note?: string;
      callIds?: string[];
    };
    shortlistInput: {
      projectId: string;
      artistId: string;
      callId?: string | null;
      note?: string;
    };
    shortlistBulkInput: {
      projectId: string;
      callId?: string | null;
      note?: string;
      artistIds: string[];
    };
    invite: {
      id: string;
      callId: string | null;
      callTitle: string;
      artistId: string;
      artist: components["schemas"]["artistCard"] | null;
      candidate: {
        openInvite: {
          id: string;
          status: "sent" | "accepted";
        } | null;
        openRequests: number;
        futureSlots: {
          id: string;
          type: "audition" | "interview";
          start: string;
          durationMin: number;
          status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
        }[];
        id: string;
        stage: ("applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released") | null;
      } | null;
      recruiterId: string;
      message: string;
      slotId: string | null;
      slot: {
        id: string;
        recruiterId: string;
        artistId: string;
        callId: string | null;
        callTitle: string;
        type: "audition" | "interview";
        start: string;
        durationMin: number;
        place: string | null;
        videoLink: string | null;
        instructions: string | null;
        notes: string | null;
        status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
        attendance: ("came" | "no_show") | null;
        createdAt: string;
      } | null;
      status: "sent" | "accepted" | "declined" | "expired" | "cancelled";
      sentAt: string;
      expiresAt: string;
      respondedAt: string | null;
    };
    slotDetails: {
      type: "audition" | "interview";
      start: string;
      durationMin: number;
      place?: string | null;
      videoLink?: string | null;
      instructions?: string | null;
      notes?: string | null;
    };
    inviteInput: {
      callId: string;
      artistId: string;
      message?: string;
      slotId?: string | null;
      slot?: components["schemas"]["slotDetails"] | null;
    };
    inviteBulkInput: {
      callId: string;
      message?: string;
      slot?: components["schemas"]["slotDetails"] | null;
      artistIds: string[];
    };
    question: {
      text: string;
      kind: "yes_no" | "text";
    };
    artistRequest: {
      id: string;
      recruiterId: string;
      callId: string;
      callTitle: string;
      artistId: string;
      artist: components["schemas"]["artistCard"] | null;
      status: "sent" | "answered" | "declined" | "cancelled";
      dueAt: string;
      wantsTape: boolean;
      instructions: string;
      sidesUrl: string | null;
      questions: components["schemas"]["question"][];
      answers: string[];
      takes: {
        url: string;
        thumbUrl: string | null;
        durationSec: number;
      }[];
      note: string;
      late: boolean;
      seen: boolean;
      sentAt: string;
      remindedAt: string | null;
      respondedAt: string | null;
    };
    requestsSeen: {
      requestIds: string[];
      seen: true;
    };
    requestBulkInput: {
      dueAt: string;
      wantsTape: boolean;
      instructions?: string | null;
      sidesPath?: string | null;
      questions?: {
        text: string;
        kind: "yes_no" | "text";
      }[];
      callId: string;
      artistIds: string[];
    };
    reminderInput: {
      callId: string;
    };
    reminderOutcome: {
      reminded: number;
    };
    slot: {
      id: string;
      recruiterId: string;
      artistId: string;
      artist: components["schemas"]["artistCard"] | null;
      callId: string | null;
      callTitle: string;
      type: "audition" | "interview";
      start: string;
      durationMin: number;
      place: string | null;
      videoLink: string | null;
      instructions: string | null;
      notes: string | null;
      status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
      attendance: ("came" | "no_show") | null;
      createdAt: string;
    };
    slotWithOverlaps: {
      id: string;
      recruiterId: string;
      artistId: string;
      artist: components["schemas"]["artistCard"] | null;
      callId: string | null;
      callTitle: string;
      type: "audition" | "interview";
      start: string;
      durationMin: number;
      place: string | null;
      videoLink: string | null;
      instructions: string | null;
      notes: string | null;
      status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
      attendance: ("came" | "no_show") | null;
      createdAt: string;
      overlaps: components["schemas"]["slot"][];
    };
    slotChange: {
      type?: "audition" | "interview";
      start?: string;
      durationMin?: number;
      place?: string | null;
      videoLink?: string | null;
      instructions?: string | null;
      notes?: string | null;
      status?: "cancelled";
      attendance?: ("came" | "no_show") | null;
    };
    slotInput: {
      type: "audition" | "interview";
      start: string;
      durationMin: number;
      place?: string | null;
      videoLink?: string | null;
      instructions?: string | null;
      notes?: string | null;
      artistId: string;
      callId: string;
    };
    auditionDayInput: {
      type: "audition" | "interview";
      start: string;
      durationMin: number;
      place?: string | null;
      videoLink?: string | null;
      instructions?: string | null;
      notes?: string | null;
      callId: string;
      artistIds: string[];
      gapMin: number;
      groupSize?: number;
      break?: {
        start: string;
        durationMin: number;
      } | null;
      end?: string | null;
      expectedStarts?: string[];
    };
    auditionDayPlan: {
      results: {
        artistId: string;
        ok: boolean;
        code?: string;
        start?: string;
      }[];
      busy: {
        start: string;
        durationMin: number;
      }[];
    };
    delayInput: {
      slots: {
        slotId: string;
        start: string;
      }[];
      minutes: number;
    };
    regretsInput: {
      message?: string;
      keepBackups?: boolean;
    };
    regretsOutcome: {
      ended: number;
      told: number;
    };
    currentCalendarLink: {
      url: string | null;
    };
    dashboardCounts: {
      openCalls: number;
      newApplications: number;
      pendingInvites: number;
      upcomingSlots: number;
    };
    need: {
      id: string;
      kind: "dropout" | "unread_reply" | "accepted_invite" | "declined_slot" | "new_answers" | "new_applications" | "undecided" | "standing_decision" | "expiring_invite" | "closing_call";
      refId: string;
      at: string;
      artistId: string | null;
      artist: components["schemas"]["artistCard"] | null;
      candidateId: string | null;
      stage: ("applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released") | null;
      backups: components["schemas"]["artistCard"][];
      callId: string | null;
      callTitle: string | null;
      openings: number | null;
      count: number;
      excerpt: string | null;
    };
    openCall: {
      id: string;
      title: string;
      projectTitle: string;
      categoryId: string;
      openings: number;
      closesAt: string;
      funnel: {
        applied: number;
        shortlisted: number;
        invited: number;
        accepted: number;
        scheduled: number;
        auditioned: number;
        callback: number;
        hold: number;
        offered: number;
        booked: number;
        declined: number;
        rejected: number;
        released: number;
      };
    };
    dashboard: {
      hasProjects: boolean;
      counts: components["schemas"]["dashboardCounts"];
      needs: {
        items: components["schemas"]["need"][];
        total: number;
        page: number;
        pageSize: number;
        counts: {
          dropout: number;
          unread_reply: number;
          accepted_invite: number;
          declined_slot: number;
          new_answers: number;
          new_applications: number;
          undecided: number;
          standing_decision: number;
          expiring_invite: number;
          closing_call: number;
        };
      };
      stages: {
        applied: number;
        shortlisted: number;
        invited: number;
        accepted: number;
        scheduled: number;
        auditioned: number;
        callback: number;
        hold: number;
        offered: number;
        booked: number;
        declined: number;
        rejected: number;
        released: number;
      };
      casts: {
        projectId: string;
        title: string;
        roles: number;
        cast: number;
      }[];
      calls: components["schemas"]["openCall"][];
      applicationDays: {
        date: string;
        from: string;
        to: string;
        count: number;
      }[];
      invites: {
        accepted: number;
        declined: number;
        sent: number;
        expired: number;
      };
      agenda: components["schemas"]["slot"][];
      notifications: components["schemas"]["notification"][];
    };
    finderHit: {
      refId: string;
      messageId?: string;
      artist: components["schemas"]["artistCard"] | null;
      title: string | null;
      excerpt: string | null;
    };
    finderResults: {
      groups: {
        kind: "person" | "call" | "project" | "note" | "candidate" | "thread" | "slot" | "invite" | "application";
        hits: components["schemas"]["finderHit"][];
        more: boolean;
      }[];
    };
    pipelineRow: {
      id: string;
      projectId: string;
      projectTitle: string;
      callId: string | null;
      callTitle: string | null;
      stage: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
      since: string;
      slotStart: string | null;
      artistId: string;
      artist: components["schemas"]["artistCard"] | null;
      openInvite: {
        id: string;
        status: "sent" | "accepted";
      } | null;
      openRequests: number;
      futureSlots: {
        id: string;
        type: "audition" | "interview";
        start: string;
        durationMin: number;
        status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
      }[];
      rating: ("yes" | "maybe" | "no") | null;
      note: string;
      backup: boolean;
      votes: {
        reviewer: string;
        vote: "yes" | "maybe" | "no";
        comment: string;
      }[];
      clashes: {
        id: string;
        callTitle: string;
        projectTitle: string;
        stage: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
        workStart: string;
        workEnd: string;
      }[];
      knowsOfRole: boolean;
      declinedSlot: boolean;
      activityAt: string;
      roleCount: number;
      applicationId: string | null;
      coverNote: string;
      answeredRequests: number;
      takeCount: number;
      misses: string[];
      applicationStatus: ("new" | "viewed" | "shortlisted" | "rejected" | "withdrawn") | null;
    };
    runningOrder: {
      slots: components["schemas"]["slot"][];
      items: components["schemas"]["pipelineRow"][];
    };
    historyInput: {
      artistIds: string[];
    };
    artistHistories: {
      items: {
        artistId: string;
        standings: {
          id: string;
          projectId: string;
          projectTitle: string;
          callId: string | null;
          callTitle: string | null;
          stage: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
          since: string;
          slotStart: string | null;
        }[];
      }[];
    };
    eventDetail: {
      type?: "audition" | "interview";
      start?: string;
      rating?: ("yes" | "maybe" | "no") | null;
      takes?: number;
    };
    historyEvent: {
      id: string;
      kind: "applied" | "withdrew" | "application_removed" | "reconsidered" | "shortlisted" | "unshortlisted" | "rated" | "invited" | "invite_accepted" | "invite_declined" | "invite_cancelled" | "invite_expired" | "requested" | "request_reminded" | "request_answered" | "request_declined" | "request_cancelled" | "slot_proposed" | "slot_moved" | "slot_relocated" | "slot_confirmed" | "slot_declined" | "slot_cancelled" | "slot_missed" | "slot_done" | "slot_no_show" | "slot_unmarked" | "callback" | "hold" | "offered" | "booked" | "taken_back" | "rejected" | "released";
      at: string;
      refId: string | null;
      detail: components["schemas"]["eventDetail"];
    };
    candidateDetail: {
      id: string;
      projectId: string;
      projectTitle: string;
      callId: string | null;
      callTitle: string | null;
      stage: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
      since: string;
      slotStart: string | null;
      artistId: string;
      artist: components["schemas"]["artistCard"] | null;
      openInvite: {
        id: string;
        status: "sent" | "accepted";
      } | null;
      openRequests: number;
      futureSlots: {
        id: string;
        type: "audition" | "interview";
        start: string;
        durationMin: number;
        status: "proposed" | "confirmed" | "declined" | "cancelled" | "done";
      }[];
      rating: ("yes" | "maybe" | "no") | null;
      note: string;
      backup: boolean;
      votes: {
        reviewer: string;
        vote: "yes" | "maybe" | "no";
        comment: string;
      }[];
      clashes: {
        id: string;
        callTitle: string;
        projectTitle: string;
        stage: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
        workStart: string;
        workEnd: string;
      }[];
      knowsOfRole: boolean;
      declinedSlot: boolean;
      activityAt: string;
      roleCount: number;
      applicationId: string | null;
      coverNote: string;
      answeredRequests: number;
      takeCount: number;
      misses: string[];
      applicationStatus: ("new" | "viewed" | "shortlisted" | "rejected" | "withdrawn") | null;
      history: components["schemas"]["historyEvent"][];
    };
    candidateChange: {
      stage?: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
      rating?: ("yes" | "maybe" | "no") | null;
      note?: string;
      backup?: boolean;
      message?: string;
      seenStages?: {
        [key: string]: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
      };
    };
    candidateBulkChange: {
      stage?: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
      rating?: ("yes" | "maybe" | "no") | null;
      note?: string;
      backup?: boolean;
      message?: string;
      seenStages?: {
        [key: string]: "applied" | "shortlisted" | "invited" | "accepted" | "scheduled" | "auditioned" | "callback" | "hold" | "offered" | "booked" | "declined" | "rejected" | "released";
      };
      ids: string[];
    };
    pipelineBoard: {
      items: components["schemas"]["pipelineRow"][];
      counts: {
        applied: number;
        shortlisted: number;
        invited: number;
        accepted: number;
        scheduled: number;
        auditioned: number;
        callback: number;
        hold: number;
        offered: number;
        booked: number;
        declined: number;
        rejected: number;
        released: number;
      };
    };
    castBoard: {
      roles: {
        callId: string;
        title: string;
        openings: number;
        status: "draft" | "published" | "closed";
        workStart: string | null;
        workEnd: string | null;
        waiting: number;
        booked: components["schemas"]["pipelineRow"][];
        offered: components["schemas"]["pipelineRow"][];
        hold: components["schemas"]["pipelineRow"][];
        backups: components["schemas"]["pipelineRow"][];
      }[];
    };
    reviewLink: {
      id: string;
      title: string;
      token: string;
      url: string;
      previewUrl: string;
      status: "active" | "expired" | "revoked";
      createdAt: string;
      expiresAt: string;
      openedAt: string | null;
      callId: string | null;
      candidateCount: number;
      reviewers: {
        name: string;
        votes: number;
      }[];
    };
    reviewLinkInput: {
      title: string;
      pipelineIds: string[];
      expiresInDays?: number;
    };
    sharedCandidate: {
      id: string;
      stageName: string;
      age: number;
      heightCm: number | null;
      city: string;
      languages: string[];
      skills: string[];
      credits: components["schemas"]["credit"][];
      photoUrl: string | null;
      photoFullUrl: string | null;
      portfolio: {
        url: string;
        thumbUrl: string;
        caption: string;
      }[];
      reels: {
        url: string;
        thumbUrl: string | null;
        durationSec: number;
      }[];
      takes: {
        url: string;
        thumbUrl: string | null;
        durationSec: number;
      }[];
    };
    sharedReview: {
      title: string;
      companyName: string;
      expiresAt: string;
      roles: {
        title: string;
        candidates: components["schemas"]["sharedCandidate"][];
      }[];
    };
    reviewVisit: {
      candidateIds: string[];
    };
    voteInput: {
      candidateId: string;
      reviewer: string;
      vote: "yes" | "maybe" | "no";
      comment?: string;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
